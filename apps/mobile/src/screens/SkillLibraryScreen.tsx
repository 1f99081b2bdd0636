import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../components/IconButton';
import { ScreenFrame } from '../components/ScreenFrame';
import { TitleHeader } from '../components/TitleHeader';
import { StageFilterButton, StageFilterProvider } from '../features/skills/StageFilter';
import { spacing } from '../theme/tokens';

/** `children` is the navigator with the Mat, Vault and Bar tabs. */
export function SkillLibraryScreen({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation(['skills', 'common']);
  const navigation = useNavigation();
  return (
    <StageFilterProvider>
      <ScreenFrame>
        <View style={styles.header}>
          <TitleHeader
            overline={t('overline')}
            title={t('title')}
            actions={
              <>
                <StageFilterButton />
                <IconButton
                  icon="search"
                  label={t('common:searchSkills')}
                  onPress={() => navigation.navigate('SkillSearch')}
                />
              </>
            }
          />
        </View>
        {children}
      </ScreenFrame>
    </StageFilterProvider>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.xl, paddingBottom: spacing.sm },
});

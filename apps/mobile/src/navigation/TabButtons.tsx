import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useProfile } from '../state/profile';
import { colors, radii } from '../theme/tokens';

import { TAB_NAMES_BY_ROLE, type TabName, TABS } from './tabs';

interface TabButtonsProps {
  selectedIndex: number;
  onSelect: (name: TabName) => void;
}

/** The buttons of the user's tabs, for both the bottom bar and the side rail. */
export function TabButtons({ selectedIndex, onSelect }: TabButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { role } = useProfile();
  return TAB_NAMES_BY_ROLE[role].map((name, index) => {
    const isSelected = index === selectedIndex;
    const label = t(`tabs.${name}`);
    return (
      <Touchable
        key={name}
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        onPress={() => onSelect(name)}
        style={styles.button}
      >
        <View style={[styles.iconFrame, isSelected && styles.selectedIconFrame]}>
          <Icon
            name={isSelected ? TABS[name].selectedIcon : TABS[name].icon}
            color={isSelected ? colors.background : colors.textSecondary}
          />
        </View>
        <Text
          variant="tabLabel"
          tone={isSelected ? 'primary' : 'secondary'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </Text>
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  button: { width: 62, flexShrink: 1, alignItems: 'center', gap: 2 },
  iconFrame: {
    width: 44,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
    backgroundColor: colors.container,
  },
  selectedIconFrame: { backgroundColor: colors.primary },
});

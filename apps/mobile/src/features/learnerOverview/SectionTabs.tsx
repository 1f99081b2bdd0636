import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../theme/tokens';

const ICON_BY_SECTION = {
  records: 'document-text-outline',
  condition: 'pulse-outline',
  skills: 'ribbon-outline',
  goals: 'flag-outline',
  quizzes: 'help-circle-outline',
} satisfies Record<string, IconName>;

export type OverviewSection = keyof typeof ICON_BY_SECTION;

const SECTIONS = Object.keys(ICON_BY_SECTION) as OverviewSection[];

interface SectionTabsProps {
  value: OverviewSection;
  onSelect: (section: OverviewSection) => void;
}

/** Five chips would not fit a phone, so each tab has its label under an icon. */
export function SectionTabs({ value, onSelect }: SectionTabsProps): ReactNode {
  const { t } = useTranslation('learnerOverview');
  return (
    <Row gap="none" role="tablist" style={styles.tabs}>
      {SECTIONS.map((section) => {
        const color = section === value ? colors.background : colors.textSecondary;
        return (
          <Touchable
            key={section}
            role="tab"
            aria-label={t(`section.${section}`)}
            aria-selected={section === value}
            onPress={() => onSelect(section)}
            style={[styles.tab, section === value && styles.selectedTab]}
          >
            <Icon name={ICON_BY_SECTION[section]} size={20} color={color} />
            <Text variant="tabLabel" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {t(`section.${section}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabs: {
    marginHorizontal: spacing.xl,
    borderRadius: radii.row,
    backgroundColor: colors.container,
  },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
  },
  selectedTab: { backgroundColor: colors.primary },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme/tokens';

import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactNode {
  return (
    <Touchable role="switch" aria-label={label} aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <ListRow
        title={label}
        trailing={
          <View style={[styles.track, isOn && styles.activeTrack]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.full, backgroundColor: colors.textPrimary },
});

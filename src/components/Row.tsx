import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { defineStyles, spacing } from '../theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { SwitchTrack } from './SwitchTrack';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  detail?: string;
  icon?: IconName;
  testID?: string;
}

interface RowProps extends RowContentProps {
  value?: string;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

export function Row({ value, onPress, trailing, testID, ...content }: RowProps): ReactElement {
  const styles = useStyles();
  const children = (
    <>
      <RowContent {...content} />
      {value !== undefined && (
        <AppText variant="label" color="textSecondary" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textCaption" />)}
    </>
  );

  return onPress ? (
    <Touchable
      accessibilityLabel={[content.title, content.detail, value].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
      testID={testID}
    >
      {children}
    </Touchable>
  ) : (
    <View style={styles.row} testID={testID}>
      {children}
    </View>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  testID,
  ...content
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={content.title}
      accessibilityHint={content.detail}
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
      testID={testID}
    >
      <RowContent {...content} />
      <SwitchTrack isOn={isOn} />
    </Touchable>
  );
}

/** Rows in one card, with hairline dividers. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={index > 0 && styles.divided}>
          {child}
        </View>
      ))}
    </Card>
  );
}

function RowContent({ title, detail, icon }: RowContentProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      {icon && <Icon name={icon} color="accent" />}
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        {detail !== undefined && <AppText variant="caption">{detail}</AppText>}
      </View>
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  group: { padding: 0 },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.borderSubtle },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
  },
  text: { flex: 1, gap: 2 },
  value: { maxWidth: '45%', textAlign: 'right' },
}));

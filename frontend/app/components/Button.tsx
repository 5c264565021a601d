import { memo, useCallback, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colours, radius, sizes, space, type Colour } from '../../constants/theme';
import { Icon, type IconDefinition } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Pressing {
  label: string;
  /** While a returned promise runs, the button shows progress and ignores taps. */
  onPress(): unknown;
  disabled?: boolean;
}

/** A handler that never changes, calls the latest `onPress`, and ignores taps while that runs. */
function useOnce(onPress: () => unknown) {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const latest = useRef(onPress);
  latest.current = onPress;
  const press = useCallback(() => {
    if (running.current) return;
    const work = latest.current();
    if (!(work instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    void work.finally(() => {
      running.current = false;
      setBusy(false);
    });
  }, []);
  return { busy, press };
}

const LOOKS = {
  filled: { ground: 'brandStrong', edge: 'brandStrong', ink: 'onFill' },
  outlined: { ground: 'page', edge: 'brandStrong', ink: 'brandStrong' },
  danger: { ground: 'error', edge: 'error', ink: 'onFill' },
  plain: { ground: 'clear', edge: 'clear', ink: 'brandStrong' },
  disabled: { ground: 'fill', edge: 'fill', ink: 'secondary' },
} satisfies Record<string, Record<string, Colour>>;

interface ButtonProps extends Pressing {
  look?: Exclude<keyof typeof LOOKS, 'disabled'>;
  icon?: IconDefinition;
  /** Smaller, for the inside of a card. */
  compact?: boolean;
  /** Shares its row's width. */
  grow?: boolean;
  /** For screen readers, where `label` alone does not say what it acts on. */
  spoken?: string;
}

export function Button({
  label,
  onPress,
  disabled,
  look = 'filled',
  icon,
  compact,
  grow,
  spoken,
}: ButtonProps) {
  const { busy, press } = useOnce(onPress);
  const isPlain = look === 'plain';
  const { ground, edge, ink } = disabled
    ? { ...LOOKS.disabled, ...(isPlain && ({ ground: 'clear', edge: 'clear' } as const)) }
    : LOOKS[look];
  return (
    <Touchable
      onPress={press}
      disabled={disabled}
      aria-busy={busy}
      aria-label={spoken}
      style={[
        styles.button,
        compact && styles.compact,
        compact && isPlain && styles.link,
        grow && styles.grow,
        { backgroundColor: colours[ground], borderColor: colours[edge] },
      ]}
    >
      {busy ? (
        <ActivityIndicator color={colours[ink]} aria-hidden />
      ) : (
        icon && <Icon icon={icon} size={16} colour={ink} />
      )}
      <Text variant={compact ? 'label' : 'title'} colour={ink} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pressing {
  icon: IconDefinition;
  colour?: Colour;
  size?: number;
  /** A round brand-coloured ground. */
  filled?: boolean;
  /** A count to show on its corner. */
  badge?: number;
}

const IconButtonView = memo(function IconButtonView({
  label,
  onPress,
  disabled,
  icon,
  colour,
  size = 22,
  filled,
  badge,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.icon, filled && styles.filled, disabled && styles.dim]}
    >
      <Icon icon={icon} size={size} colour={filled ? 'onFill' : colour} />
      {badge ? (
        <View style={styles.badge}>
          <Text variant="tab" colour="onFill" maxFontSizeMultiplier={1.2}>
            {badge > 99 ? '99+' : badge}
          </Text>
        </View>
      ) : null}
    </Touchable>
  );
});

/** It is drawn again only when its look changes, since lists recycle several in every row. */
export function IconButton({ onPress, ...look }: IconButtonProps) {
  return <IconButtonView {...look} onPress={useOnce(onPress).press} />;
}

const centred = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.round,
} as const;
const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: 8,
    minHeight: 50,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderWidth: 1.5,
  },
  compact: { minHeight: sizes.target, minWidth: sizes.target, paddingHorizontal: space.md },
  link: { paddingHorizontal: 0, alignSelf: 'flex-start' },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
  icon: { ...centred, width: sizes.target, height: sizes.target },
  filled: { backgroundColor: colours.brandStrong },
  dim: { opacity: 0.4 },
  badge: {
    ...centred,
    position: 'absolute',
    top: 3,
    right: 1,
    minWidth: 18,
    height: 18,
    paddingHorizontal: 4,
    backgroundColor: colours.brandStrong,
  },
});

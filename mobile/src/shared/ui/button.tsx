import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { useTheme } from '@shared/hooks/theme/use-theme';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from './icon';
import { SpringPressable } from './spring-pressable';
import { Text } from './text';
import { TEXT_TONES, type TextTone } from './tones';

const VARIANTS = {
    primary: { className: 'bg-foreground', tone: 'inverse' },
    secondary: { className: 'bg-card', tone: 'default' },
    surface: { className: 'bg-background', tone: 'default' },
    ghost: { className: 'bg-transparent', tone: 'default' },
    danger: { className: 'bg-danger-solid', tone: 'onDanger' },
    dangerSoft: { className: 'bg-danger-surface', tone: 'danger' },
} as const satisfies Record<string, { className: string; tone: TextTone }>;

const DISABLED_VARIANT = { className: 'bg-muted', tone: 'muted' } as const;

interface BaseButtonProps {
    label: string;
    onPress: () => void;
    /** `surface` is the secondary button on a card. */
    variant?: keyof typeof VARIANTS;
    size?: 'large' | 'small';
    isLoading?: boolean;
    disabled?: boolean;
    /** Positions the button in its parent. */
    className?: string;
}

export interface ButtonProps extends BaseButtonProps {
    icon?: IconName;
    trailingIcon?: IconName;
    /** Replaces `label` as the accessible name, and must contain it. */
    accessibilityLabel?: string;
}

function Spinner({ tone }: { tone: TextTone }) {
    const { colours } = useTheme();
    return <ActivityIndicator aria-hidden color={colours[TEXT_TONES[tone].token]} />;
}

export function Button({
    label,
    onPress,
    variant = 'primary',
    size = 'large',
    icon,
    trailingIcon,
    isLoading = false,
    disabled = false,
    accessibilityLabel,
    className,
}: ButtonProps) {
    const hasDisabledStyle = disabled && !isLoading;
    const appearance = hasDisabledStyle ? DISABLED_VARIANT : VARIANTS[variant];
    // Large text omits the leading icon, so that `label` fits on one line.
    const leadingIcon = useIsLargeText() ? undefined : icon;
    const iconSize = size === 'large' ? 20 : 17;
    return (
        <SpringPressable
            label={accessibilityLabel ?? label}
            onPress={onPress}
            disabled={disabled || isLoading}
            aria-busy={isLoading}
            containerClassName={mergeClassNames('max-w-full', className)}
            className={mergeClassNames(
                'flex-row items-center justify-center gap-2 rounded-[28px] py-2',
                size === 'large' ? 'min-h-14 px-6' : 'min-h-11 px-4.5',
                variant === 'ghost' ? VARIANTS.ghost.className : appearance.className
            )}
        >
            {isLoading ? (
                <Spinner tone={appearance.tone} />
            ) : (
                leadingIcon && <Icon name={leadingIcon} size={iconSize} tone={appearance.tone} />
            )}
            <Text
                variant={size === 'large' ? 'body' : 'label'}
                tone={appearance.tone}
                className="shrink text-center font-bold"
            >
                {label}
            </Text>
            {trailingIcon && !isLoading && <Icon name={trailingIcon} size={iconSize} tone={appearance.tone} />}
        </SpringPressable>
    );
}

export function IconButton({
    icon,
    label,
    onPress,
    variant = 'secondary',
    size = 'small',
    isLoading = false,
    disabled = false,
    isRepeatable,
    className,
}: BaseButtonProps & { icon: IconName; isRepeatable?: boolean }) {
    const appearance = VARIANTS[variant];
    return (
        <SpringPressable
            label={label}
            onPress={onPress}
            disabled={disabled || isLoading}
            aria-busy={isLoading}
            fillsContainer
            isRepeatable={isRepeatable}
            containerClassName={mergeClassNames(size === 'large' ? 'size-14' : 'size-11', className)}
            className={mergeClassNames(
                'items-center justify-center rounded-full',
                appearance.className,
                disabled && 'opacity-40'
            )}
        >
            {isLoading ? (
                <Spinner tone={appearance.tone} />
            ) : (
                <Icon name={icon} size={size === 'large' ? 22 : 20} tone={appearance.tone} />
            )}
        </SpringPressable>
    );
}

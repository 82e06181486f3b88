import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { triggerSelectionHaptic } from '@shared/lib/haptics';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { ignoreSecondTap } from './double-tap-guard';
import { Icon, type IconName } from './icon';
import { SectionHeading } from './section-heading';
import { Text } from './text';

export const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 px-4.5 py-3.5';

interface RowContentProps {
    title: string;
    subtitle?: string;
    /** The current value of a setting, shown at the end of the row. */
    value?: string;
    icon?: IconName;
    leading?: ReactNode;
    /** Wraps under the text where the row is too narrow for both. */
    trailing?: ReactNode;
    /** Stays at the end of the row at every text size. */
    accessory?: ReactNode;
    tone?: 'default' | 'danger';
}

interface RowProps extends RowContentProps {
    onPress?: () => void;
    hasChevron?: boolean;
    /** Set on a row that expands in place. */
    isExpanded?: boolean;
    /** The accessible name. It defaults to the text of the row. */
    label?: string;
    disabled?: boolean;
}

export function RowContent({ title, subtitle, value, icon, leading, trailing, accessory, tone }: RowContentProps) {
    const isLargeText = useIsLargeText();
    // Below this width for the text, the end of the row wraps onto a second line.
    const basisClassName = subtitle ? 'basis-[8rem]' : !value && 'basis-[5rem]';
    return (
        <>
            {icon ? <Icon name={icon} tone={tone} /> : leading}
            <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
                <View className={mergeClassNames('shrink grow', isLargeText ? 'basis-full' : basisClassName)}>
                    <Text variant="strong" tone={tone}>
                        {title}
                    </Text>
                    {subtitle ? (
                        <Text variant="caption" tone="muted">
                            {subtitle}
                        </Text>
                    ) : null}
                </View>
                {value ? (
                    <Text tone="muted" className="shrink text-label">
                        {value}
                    </Text>
                ) : null}
                {trailing ? <View className="max-w-full">{trailing}</View> : null}
            </View>
            {accessory}
        </>
    );
}

export function Row({ onPress, hasChevron = true, isExpanded, label, disabled, ...content }: RowProps) {
    if (!onPress) {
        return (
            <View className={ROW_CLASS_NAME}>
                <RowContent {...content} />
            </View>
        );
    }
    const disclosureIcon = isExpanded ? 'chevron-up' : 'chevron-down';
    return (
        <Pressable
            role="button"
            aria-label={label}
            aria-expanded={isExpanded}
            disabled={disabled}
            className={mergeClassNames(ROW_CLASS_NAME, 'active:opacity-60', disabled && 'opacity-50')}
            onPress={ignoreSecondTap(() => {
                triggerSelectionHaptic();
                onPress();
            })}
        >
            <RowContent {...content} />
            {hasChevron && <Icon name={isExpanded === undefined ? 'chevron-right' : disclosureIcon} tone="muted" />}
        </Pressable>
    );
}

export function RowSeparator() {
    return <View className="mx-4.5 h-px bg-muted" />;
}

interface RowGroupProps {
    title?: string;
    footer?: string;
    children: ReactNode;
}

export function RowGroup({ title, footer, children }: RowGroupProps) {
    const rows = Children.toArray(children).filter(isValidElement);
    return (
        <View className="gap-2.5">
            {title ? <SectionHeading title={title} /> : null}
            <View className="rounded-card bg-card py-0.5">
                {rows.map((row, index) => (
                    <Fragment key={row.key}>
                        {index > 0 && <RowSeparator />}
                        {row}
                    </Fragment>
                ))}
            </View>
            {footer ? (
                <Text variant="footnote" tone="muted" className="px-4.5">
                    {footer}
                </Text>
            ) : null}
        </View>
    );
}

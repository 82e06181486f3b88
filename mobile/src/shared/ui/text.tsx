import { TYPE_SCALE } from '@shared/constants/type-scale';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import type { ComponentProps } from 'react';
import { Text as NativeText } from 'react-native';
import { TEXT_TONES, type TextTone } from './tones';

const VARIANT_CLASS_NAMES = {
    figure: 'font-semibold text-figure tracking-[-0.6px]',
    heading: 'font-semibold text-heading tracking-[-0.6px]',
    subheading: 'font-semibold text-subheading tracking-[-0.4px]',
    header: 'font-semibold text-header tracking-[-0.2px]',
    navigation: 'font-semibold text-navigation tracking-[-0.2px]',
    title: 'font-bold text-title',
    body: 'font-medium text-body',
    strong: 'font-semibold text-body',
    label: 'font-semibold text-label',
    caption: 'font-medium text-caption',
    footnote: 'font-medium text-footnote',
    indicator: 'font-semibold text-indicator',
};

interface TextProps extends ComponentProps<typeof NativeText> {
    variant?: keyof typeof VARIANT_CLASS_NAMES;
    tone?: TextTone;
}

export function Text({ variant = 'body', tone = 'default', className, ...props }: TextProps) {
    return (
        <NativeText
            role={variant === 'heading' || variant === 'subheading' ? 'heading' : undefined}
            maxFontSizeMultiplier={TYPE_SCALE[variant === 'strong' ? 'body' : variant].maxScale}
            className={mergeClassNames(VARIANT_CLASS_NAMES[variant], TEXT_TONES[tone].className, className)}
            {...props}
        />
    );
}

import { MoodFace } from '@entities/check-in/MoodFace';
import { getMoodKey, MOODS } from '@entities/check-in/moods';
import { Slider } from '@miblanchard/react-native-slider';
import { useIsShortWindow } from '@shared/hooks/theme/use-is-short-window';
import { useTheme } from '@shared/hooks/theme/use-theme';
import { triggerSelectionHaptic } from '@shared/lib/haptics';
import { SpringPressable, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const MIDDLE_MOOD = 3;
const THUMB_SIZE = 36;
const THUMB_TOUCH_SIZE = { width: 48, height: 48 };
const TRACK_STYLE = { height: 6, borderRadius: 3 };

interface MoodPickerProps {
    value: number | undefined;
    onChange: (mood: number) => void;
}

export function MoodPicker({ value, onChange }: MoodPickerProps) {
    const { t } = useTranslation('checkIn');
    const { colours } = useTheme();
    const faceSize = useIsShortWindow() ? 88 : 120;
    const hasValue = value !== undefined;

    function handleSlide([mood]: number[]) {
        if (mood === undefined || mood === value) return;
        triggerSelectionHaptic();
        onChange(mood);
    }

    return (
        <View>
            <View className="items-center gap-2 pb-2">
                <MoodFace
                    mood={value ?? null}
                    size={faceSize}
                    strokeWidth={3}
                    colour={hasValue ? 'foreground' : 'mutedForeground'}
                />
                <Text variant="header" tone={hasValue ? 'default' : 'muted'} className="text-center">
                    {hasValue ? t(getMoodKey(value)) : t('form.chooseMood')}
                </Text>
            </View>
            {/* The slider has no accessibility props, so the radio roles are on the buttons below. */}
            <View aria-hidden testID="mood-slider" className="px-1.5">
                <Slider
                    minimumValue={1}
                    maximumValue={5}
                    step={1}
                    value={value ?? MIDDLE_MOOD}
                    onValueChange={handleSlide}
                    onSlidingComplete={handleSlide}
                    minimumTrackTintColor={hasValue ? colours.foreground : colours.muted}
                    maximumTrackTintColor={colours.muted}
                    trackStyle={TRACK_STYLE}
                    thumbTouchSize={THUMB_TOUCH_SIZE}
                    thumbStyle={{
                        width: THUMB_SIZE,
                        height: THUMB_SIZE,
                        borderRadius: THUMB_SIZE / 2,
                        borderWidth: 6,
                        borderColor: colours.background,
                        backgroundColor: colours.foreground,
                        opacity: hasValue ? 1 : 0,
                    }}
                />
            </View>
            <View role="radiogroup" aria-label={t('question')} className="flex-row justify-between">
                {MOODS.map(mood => (
                    <SpringPressable
                        key={mood}
                        role="radio"
                        label={t(getMoodKey(mood))}
                        aria-checked={mood === value}
                        onPress={() => onChange(mood)}
                        className="size-12 items-center justify-center"
                    >
                        <MoodFace
                            mood={mood}
                            size={36}
                            strokeWidth={mood === value ? 2.4 : 1.5}
                            colour={mood === value || !hasValue ? 'foreground' : 'mutedForeground'}
                        />
                    </SpringPressable>
                ))}
            </View>
        </View>
    );
}

import { STANDARD_SECTIONS, TEXT_LIMITS } from '@nookwell/contract';
import { useSectionName } from '@shared/hooks/assessment/use-section-name';
import { useAllQuestions } from '@shared/hooks/editors/use-all-questions';
import { Chip, FormTextField, SectionHeading } from '@shared/ui';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { QuestionFormApi } from './question-values';

export function SectionField({ form: { control, setValue, clearErrors } }: { form: QuestionFormApi }) {
    const { t } = useTranslation('editors');
    const getSectionName = useSectionName();
    const questions = useAllQuestions().data ?? [];
    const selectedSection = useWatch({ control, name: 'section' });
    const [isNewSection, setIsNewSection] = useState(false);
    const sections = [...new Set([...STANDARD_SECTIONS, ...questions.map(question => question.section)])];

    function selectSection(section: string | null) {
        setIsNewSection(section === null);
        setValue('section', section ?? '', { shouldDirty: true });
        clearErrors('section');
    }

    return (
        <>
            <SectionHeading title={t('question.section')} />
            <View
                role="radiogroup"
                aria-label={t('question.section')}
                className="flex-row flex-wrap gap-x-1.5 gap-y-0.5"
            >
                {sections.map(section => (
                    <Chip
                        key={section}
                        label={getSectionName(section)}
                        isSelected={!isNewSection && section === selectedSection}
                        onPress={() => selectSection(section)}
                    />
                ))}
                <Chip
                    label={t('question.newSection')}
                    isSelected={isNewSection}
                    onPress={() => isNewSection || selectSection(null)}
                />
            </View>
            {isNewSection && (
                <FormTextField
                    autoFocus
                    control={control}
                    name="section"
                    label={t('question.sectionName')}
                    maxCharacters={TEXT_LIMITS.section}
                    enterKeyHint="done"
                />
            )}
        </>
    );
}

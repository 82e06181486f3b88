import type { QuestionInput } from '@nookwell/contract';
import { useSectionName } from '@shared/hooks/assessment/use-section-name';
import { useTrainingLibrary } from '@shared/hooks/training/use-training';
import { useTranslation } from 'react-i18next';
import { formatNumberedList, type FieldDescriptions } from './ConflictChoices';
import type { OptionValues } from './question-values';

export function useQuestionFields(): FieldDescriptions<QuestionInput & Omit<OptionValues, 'id'>> {
    const { t } = useTranslation(['editors', 'assessment', 'drawings']);
    const getSectionName = useSectionName();
    const library = useTrainingLibrary().data;
    const getTrainingTitle = (id: string) =>
        library?.find(item => item.id === id)?.title ?? t(library ? 'links.deleted' : 'links.title');
    return {
        text: { label: t('question.text') },
        section: { label: t('question.section'), format: getSectionName },
        required: { label: t('question.required') },
        isConfidential: { label: t('question.confidential') },
        drawing: {
            label: t('question.drawing'),
            format: name => (name ? t(`drawings:names.${name}`) : t('question.sectionDrawing')),
        },
        options: {
            label: t('question.answers'),
            format: options => formatNumberedList(options.map(({ label }) => label)),
        },
        label: { label: t('option.label') },
        riskColour: { label: t('option.colour'), format: colour => t(`assessment:colour.${colour}`) },
        severity: { label: t('option.severity') },
        riskTitle: { label: t('titleField') },
        advice: { label: t('option.advice') },
        trainingIds: { label: t('links.title'), format: (ids = []) => ids.map(getTrainingTitle).join('\n') },
    };
}

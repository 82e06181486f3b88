import type { ImportColumn } from '@nookwell/contract';
import type { ImportAnswers, ImportQuestion, ImportStep } from '@shared/hooks/invite-import/use-invite-import';
import { useTheme } from '@shared/hooks/theme/use-theme';
import { formatEmail } from '@shared/lib/format-email';
import { Introduction, Row, RowGroup, Screen } from '@shared/ui';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListErrorNotice } from './ListErrorNotice';
import { useColumnName } from './use-column-name';

const MAX_SAMPLE_LENGTH = 60;

interface Option {
    title: string;
    subtitle?: string;
    answer: Partial<ImportAnswers>;
}

interface ImportQuestionStepProps {
    step: ImportStep & { name: ImportQuestion };
    /** A rejection is shown on this screen. */
    onAnswer: (answer: Partial<ImportAnswers>) => Promise<void>;
    onBack: () => void;
}

function formatSamples({ samples, hasAddresses }: ImportColumn): string {
    const texts = samples.map(text =>
        text.length > MAX_SAMPLE_LENGTH ? `${text.slice(0, MAX_SAMPLE_LENGTH)}…` : text
    );
    return hasAddresses ? texts.map(formatEmail).join('\n') : texts.join(' · ');
}

/** Asks for the sheet, the address column or the team column. Nothing is preselected, and a tap answers. */
export function ImportQuestionStep({ step: { name, layout }, onAnswer, onBack }: ImportQuestionStepProps) {
    const { t } = useTranslation('inviteImport');
    const { colours } = useTheme();
    const getColumnName = useColumnName();
    const { mutate, error, isPending, variables } = useMutation({
        mutationFn: ({ option }: { option: Option; index: number }) => onAnswer(option.answer),
    });

    const getColumnOptions = (field: 'emailColumn' | 'teamColumn') =>
        layout.columns
            .filter(column => column.hasAddresses === (field === 'emailColumn'))
            .map(column => ({
                title: getColumnName(column),
                subtitle: formatSamples(column),
                answer: { [field]: column.index },
            }));
    const hasHeader = layout.columns.filter(column => column.name).length > 1;
    const allAddresses: Option = {
        title: t('allAddresses'),
        subtitle: t('allAddressesHint'),
        answer: { emailColumn: 'all' },
    };
    const optionsByQuestion: Record<ImportQuestion, Option[]> = {
        sheet: layout.sheets.map(sheet => ({ title: sheet.name, answer: { sheet: sheet.index } })),
        address: [...getColumnOptions('emailColumn'), ...(hasHeader ? [] : [allAddresses])],
        team: [
            { title: t('noTeam'), subtitle: t('noTeamHint'), answer: { teamColumn: null } },
            ...getColumnOptions('teamColumn'),
        ],
    };

    return (
        <Screen
            title={t('title')}
            onLeadingPress={isPending ? () => undefined : onBack}
            footer={error && <ListErrorNotice error={error} />}
        >
            <Introduction title={t(`steps.${name}.title`)} message={t(`steps.${name}.message`)} />
            <RowGroup>
                {optionsByQuestion[name].map((option, index) => {
                    const isLoading = isPending && variables.index === index;
                    return (
                        <Row
                            key={index}
                            title={option.title}
                            subtitle={option.subtitle}
                            disabled={isPending}
                            hasChevron={!isLoading}
                            accessory={isLoading && <ActivityIndicator aria-hidden color={colours.foreground} />}
                            onPress={() => mutate({ option, index })}
                        />
                    );
                })}
            </RowGroup>
        </Screen>
    );
}

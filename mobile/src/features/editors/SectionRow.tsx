import { sectionSchema, STANDARD_SECTIONS, TEXT_LIMITS } from '@nookwell/contract';
import { useSectionName } from '@shared/hooks/assessment/use-section-name';
import { useAllQuestions } from '@shared/hooks/editors/use-all-questions';
import { normaliseSearchText } from '@shared/lib/search-text';
import { Button, Chip, Row, Sheet, TextField } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface SectionRowProps {
    value: string;
    onChange: (section: string) => void;
}

/** Shows a question's section, and opens a sheet to choose an existing one or name a new one. */
export function SectionRow({ value, onChange }: SectionRowProps) {
    const { t } = useTranslation('editors');
    const getSectionName = useSectionName();
    const questions = useAllQuestions().data ?? [];
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const [newName, setNewName] = useState('');
    const sections = [...new Set([...STANDARD_SECTIONS, ...questions.map(question => question.section), value])];
    const newSection = sectionSchema.safeParse(newName).data;

    function selectSection(section: string) {
        onChange(section);
        setNewName('');
        setIsSheetOpen(false);
    }

    /** A name that is already listed selects that section instead of creating a duplicate. */
    function addSection() {
        if (!newSection) return;
        const normalisedName = normaliseSearchText(newSection);
        selectSection(
            sections.find(section => normaliseSearchText(getSectionName(section)) === normalisedName) ?? newSection
        );
    }

    return (
        <>
            <Row title={t('question.section')} value={getSectionName(value)} onPress={() => setIsSheetOpen(true)} />
            <Sheet isOpen={isSheetOpen} title={t('question.section')} onClose={() => setIsSheetOpen(false)}>
                <View
                    role="radiogroup"
                    aria-label={t('question.section')}
                    className="flex-row flex-wrap gap-x-1.5 gap-y-0.5 pb-2"
                >
                    {sections.map(section => (
                        <Chip
                            key={section}
                            label={getSectionName(section)}
                            isSelected={section === value}
                            onPress={() => selectSection(section)}
                        />
                    ))}
                </View>
                <TextField
                    label={t('question.sectionName')}
                    value={newName}
                    maxCharacters={TEXT_LIMITS.section}
                    enterKeyHint="done"
                    onChangeText={setNewName}
                    onSubmitEditing={addSection}
                />
                <Button
                    variant="secondary"
                    icon="plus"
                    label={t('question.addSection')}
                    disabled={!newSection}
                    onPress={addSection}
                />
            </Sheet>
        </>
    );
}

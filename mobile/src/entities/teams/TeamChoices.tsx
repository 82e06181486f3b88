import type { Team } from '@nookwell/contract';
import { matchesSearchText } from '@shared/lib/search-text';
import { Choice, ChoiceGroup, SearchField, Text } from '@shared/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const MIN_SEARCHABLE_TEAM_COUNT = 12;
// A sheet's body is not virtualised.
const MAX_VISIBLE_TEAM_COUNT = 40;

interface TeamChoicesProps {
    teams: Team[];
    selectedId: string | undefined;
    onSelect: (team: Team | undefined) => void;
    /** The label of a first choice that selects no team. */
    noneLabel?: string;
    /** With it, the search field also names a new team. */
    renderAddition?: (search: string) => ReactNode;
    disabled?: boolean;
}

export function TeamChoices({ teams, selectedId, onSelect, noneLabel, renderAddition, disabled }: TeamChoicesProps) {
    const { t } = useTranslation('teams');
    const [search, setSearch] = useState('');
    const searchText = search.trim();
    const matches = teams.filter(team => matchesSearchText(team.name, searchText));
    const hint =
        matches.length > MAX_VISIBLE_TEAM_COUNT ? t('moreTeams') : searchText && matches.length === 0 && t('noMatch');

    return (
        <>
            {(renderAddition || teams.length >= MIN_SEARCHABLE_TEAM_COUNT) && (
                <SearchField
                    label={t(renderAddition ? 'person.search' : 'search')}
                    value={search}
                    onChangeText={setSearch}
                />
            )}
            <ChoiceGroup label={t('filter.label')}>
                {noneLabel && !searchText ? (
                    <Choice
                        label={noneLabel}
                        isSelected={selectedId === undefined}
                        disabled={disabled}
                        onPress={() => onSelect(undefined)}
                    />
                ) : null}
                {matches.slice(0, MAX_VISIBLE_TEAM_COUNT).map(team => (
                    <Choice
                        key={team.id}
                        label={team.name}
                        isSelected={team.id === selectedId}
                        disabled={disabled}
                        onPress={() => onSelect(team)}
                    />
                ))}
            </ChoiceGroup>
            {hint ? (
                <Text variant="caption" tone="muted" className="text-center">
                    {hint}
                </Text>
            ) : null}
            {renderAddition?.(search)}
        </>
    );
}

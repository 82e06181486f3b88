import { countCodePoints, TEXT_LIMITS } from '@nookwell/contract';
import { useDebouncedValue } from '@shared/hooks/use-debounced-value';
import { FieldError, SearchField } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const SEARCH_DELAY_MS = 250;

/** `search` follows `text` after a delay, and at once when it is cleared. */
export function usePeopleSearch() {
    const [text, setText] = useState('');
    const debouncedSearch = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
    const search = text === '' ? '' : debouncedSearch;
    return { text, setText, search, isTooLong: countCodePoints(search) > TEXT_LIMITS.search };
}

interface PeopleSearchFieldProps {
    state: ReturnType<typeof usePeopleSearch>;
    /** The number of people in the list, if it is known. */
    count?: number;
}

export function PeopleSearchField({ state, count }: PeopleSearchFieldProps) {
    const { t } = useTranslation(['people', 'common']);
    return (
        <>
            <SearchField
                label={count ? t('search', { count }) : t('searchWithoutCount')}
                value={state.text}
                onChangeText={state.setText}
            />
            {state.isTooLong && (
                <FieldError message={t('common:validation.tooLong', { maximum: TEXT_LIMITS.search })} />
            )}
        </>
    );
}

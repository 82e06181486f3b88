import { isStandardSection } from '@nookwell/contract';
import { useTranslation } from 'react-i18next';

/** Returns a function that translates a standard section, and returns an organisation's own unchanged. */
export function useSectionName(): (section: string) => string {
    const { t } = useTranslation('assessment');
    return section => (isStandardSection(section) ? t(`section.${section}`) : section);
}

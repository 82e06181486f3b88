import { ADMIN_SCOPES, type AdminScope } from '@nookwell/contract';
import { Choice, ChoiceGroup } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function ScopeChoices({ value, onChange }: { value: AdminScope; onChange: (adminScope: AdminScope) => void }) {
    const { t } = useTranslation('scopes');
    return (
        <ChoiceGroup label={t('label')}>
            {ADMIN_SCOPES.map(adminScope => (
                <Choice
                    key={adminScope}
                    label={t(`name.${adminScope}`)}
                    description={t(`description.${adminScope}`)}
                    isSelected={adminScope === value}
                    onPress={() => onChange(adminScope)}
                />
            ))}
        </ChoiceGroup>
    );
}

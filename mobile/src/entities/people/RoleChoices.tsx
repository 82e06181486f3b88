import { grantableRoleSchema, type GrantableRole } from '@nookwell/contract';
import { Choice, ChoiceGroup } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function RoleChoices({ value, onChange }: { value: GrantableRole; onChange: (role: GrantableRole) => void }) {
    const { t } = useTranslation(['people', 'common']);
    return (
        <ChoiceGroup label={t('role.label')}>
            {grantableRoleSchema.options.map(role => (
                <Choice
                    key={role}
                    label={t(`common:roles.${role}`)}
                    description={t(`role.${role}`)}
                    isSelected={role === value}
                    onPress={() => onChange(role)}
                />
            ))}
        </ChoiceGroup>
    );
}

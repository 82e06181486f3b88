import { ScopeChoices } from '@entities/scopes/ScopeChoices';
import { grantableRoleSchema, type AdminScope, type GrantableRole } from '@nookwell/contract';
import { Choice, ChoiceGroup, SectionHeading } from '@shared/ui';
import { useTranslation } from 'react-i18next';

interface RoleChoicesProps {
    value: GrantableRole;
    onChange: (role: GrantableRole) => void;
    /** The scope that comes with the admin role. */
    adminScope?: AdminScope;
    /** Offers the scopes while the admin role is selected. */
    onScopeChange?: (adminScope: AdminScope) => void;
}

export function RoleChoices({ value, onChange, adminScope = 'all', onScopeChange }: RoleChoicesProps) {
    const { t } = useTranslation(['people', 'common', 'scopes']);
    const hasScopeChoices = onScopeChange && value === 'admin';

    function describeRole(role: GrantableRole): string {
        if (role === 'employee' || adminScope === 'all') return t(`role.${role}`);
        return t(hasScopeChoices ? 'scopes:adminRole' : `scopes:description.${adminScope}`);
    }

    return (
        <>
            <ChoiceGroup label={t('role.label')}>
                {grantableRoleSchema.options.map(role => (
                    <Choice
                        key={role}
                        label={t(`common:roles.${role}`)}
                        description={describeRole(role)}
                        isSelected={role === value}
                        onPress={() => onChange(role)}
                    />
                ))}
            </ChoiceGroup>
            {hasScopeChoices && (
                <>
                    <SectionHeading title={t('scopes:label')} />
                    <ScopeChoices value={adminScope} onChange={onScopeChange} />
                </>
            )}
        </>
    );
}

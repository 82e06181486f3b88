import { useMe } from '@shared/hooks/session';
import { Hint } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** Tells an administrator that the levels and risks on screen are partial. Renders nothing for scope `all`. */
export function ScopeNotice() {
    const { t } = useTranslation('scopes');
    const { adminScope } = useMe().user;
    return adminScope !== 'all' && <Hint icon="eye" text={t(`notice.${adminScope}`)} />;
}

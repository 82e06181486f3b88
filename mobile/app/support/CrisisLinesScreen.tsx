import { CrisisLineList } from '@features/support/CrisisLineList';
import { Hint, Screen, Text } from '@shared/ui';
import { Illustration } from '@shared/ui/illustrations';
import { useTranslation } from 'react-i18next';

export function CrisisLinesScreen() {
    const { t } = useTranslation(['crisis', 'support']);
    return (
        <Screen title={t('support:crisis.title')}>
            <Illustration name="support" height={120} />
            <Text tone="muted" className="px-4 pb-2 text-center">
                {t('introduction')}
            </Text>
            <CrisisLineList hasTitle={false} />
            <Hint text={t('privacy')} />
        </Screen>
    );
}

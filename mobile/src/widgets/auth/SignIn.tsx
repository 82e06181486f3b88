import { CrisisLinesLink } from '@features/auth/CrisisLinesLink';
import { EMAIL_INPUT_PROPS } from '@features/auth/input-props';
import { PrivacyPolicyLink } from '@features/auth/PrivacyPolicyLink';
import { SessionEndNotice } from '@features/auth/SessionEndNotice';
import { codeRequestSchema } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useRequestCode } from '@shared/hooks/auth/use-auth-mutations';
import { useSchemaForm } from '@shared/hooks/forms/use-schema-form';
import { useSession } from '@shared/hooks/session';
import { Button, FormTextField, Introduction, MutationButton, Screen, Text } from '@shared/ui';
import { Illustration, LogoMark } from '@shared/ui/illustrations';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

/** The height of everything but the illustration, which gets the rest of the window or is omitted. */
const FORM_HEIGHT = 500;
const MIN_ILLUSTRATION_HEIGHT = 90;
const MAX_ILLUSTRATION_HEIGHT = 190;

export function SignIn() {
    const { t } = useTranslation('auth');
    const navigation = useNavigation();
    const form = useSchemaForm(codeRequestSchema, { email: '' });
    const requestCode = useRequestCode();
    const { endReason } = useSession();
    const { height, fontScale } = useWindowDimensions();
    const illustrationHeight = Math.min(height - FORM_HEIGHT * fontScale, MAX_ILLUSTRATION_HEIGHT);

    const submitForm = form.handleSubmit(({ email }) => {
        if (requestCode.isPending) return;
        requestCode.mutate(email, { onSuccess: () => navigation.navigate('CodeEntry', { email }) });
    });

    return (
        <Screen contentClassName="px-6 pb-2">
            <View className="flex-row items-center gap-2.5 pt-2">
                <LogoMark />
                <Text variant="header" className="font-bold">
                    {t('appName')}
                </Text>
            </View>
            <SessionEndNotice />
            <View className="grow justify-center py-2">
                {!endReason && illustrationHeight >= MIN_ILLUSTRATION_HEIGHT && (
                    <Illustration name="welcome" height={illustrationHeight} />
                )}
            </View>
            <Introduction title={t('signIn.title')} message={t('signIn.message')} />
            <FormTextField
                control={form.control}
                name="email"
                label={t('fields.email')}
                placeholder="name@example.com"
                enterKeyHint="send"
                onSubmitEditing={() => submitForm()}
                {...EMAIL_INPUT_PROPS}
            />
            <MutationButton mutation={requestCode} label={t('signIn.submit')} onPress={submitForm} />
            <Button
                variant="ghost"
                size="small"
                label={t('signIn.haveInvite')}
                onPress={() => navigation.navigate('InviteEntry')}
            />
            <View className="grow justify-end">
                <CrisisLinesLink />
                <PrivacyPolicyLink />
            </View>
        </Screen>
    );
}

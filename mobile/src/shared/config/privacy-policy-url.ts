/** Compiled into the bundle. A build without one shows no link, which the stores reject. */
export function getPrivacyPolicyUrl(): string | undefined {
    return process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL?.trim() || undefined;
}

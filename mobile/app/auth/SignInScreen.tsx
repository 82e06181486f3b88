import { SignIn } from '@widgets/auth/SignIn';

export function SignInScreen() {
    return <SignIn />;
}

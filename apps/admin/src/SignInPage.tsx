import { Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import {
    LocalesMenuButton,
    Login,
    LoginForm,
    PasswordInput,
    required,
    TextInput,
    useTranslate,
} from 'react-admin';

export function SignInPage(): ReactNode {
    const translate = useTranslate();
    return (
        <Login role="main">
            <Typography component="h1" align="center" sx={{ fontWeight: 800 }}>
                {translate('title')}
            </Typography>
            <LoginForm>
                <TextInput
                    autoFocus
                    source="email"
                    type="email"
                    label="ra.auth.email"
                    autoComplete="email"
                    validate={required()}
                />
                <PasswordInput
                    source="password"
                    label="ra.auth.password"
                    autoComplete="current-password"
                    helperText="signInHelp"
                    validate={required()}
                />
            </LoginForm>
            <Stack sx={{ alignItems: 'center', pb: 1 }}>
                <LocalesMenuButton />
            </Stack>
        </Login>
    );
}

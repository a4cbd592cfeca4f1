import { useSession } from '@/stores/session';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { LockPanel } from './LockPanel';

export function LockScreen(): ReactNode {
    const navigation = useNavigation();
    // The cover gives way to this screen only when the password is wanted.
    const [wantsPassword] = useState(useSession.getState().covered);
    const askPassword = useCallback(
        () => navigation.navigate('SignIn'),
        [navigation],
    );
    useEffect(() => {
        if (wantsPassword) askPassword();
    }, [wantsPassword, askPassword]);
    return <LockPanel atOnce={!wantsPassword} askPassword={askPassword} />;
}

import { reportCrash } from '@/device/crashReports';
import { i18n } from '@/i18n';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { MessageCard } from './state';
import { Screen } from './ui';

/** Shows a way on in place of a screen that failed to draw. */
export class CrashBoundary extends Component<PropsWithChildren> {
    state = { crashed: false };

    static getDerivedStateFromError(): { crashed: boolean } {
        return { crashed: true };
    }

    componentDidCatch(error: unknown): void {
        reportCrash(error);
    }

    render(): ReactNode {
        if (!this.state.crashed) return this.props.children;
        return (
            <Screen>
                <MessageCard
                    icon="alert-circle"
                    tone="danger"
                    title={i18n.t('common.crashed.title')}
                    message={i18n.t('common.crashed.message')}
                    action={{
                        label: i18n.t('common.retry'),
                        onPress: () => this.setState({ crashed: false }),
                    }}
                />
            </Screen>
        );
    }
}

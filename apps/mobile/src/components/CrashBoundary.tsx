import { reportCrash } from '@/device/crashReports';
import { i18n } from '@/i18n';
import {
    Children,
    Component,
    type PropsWithChildren,
    type ReactNode,
} from 'react';
import { MessageCard } from './state';
import { Notice, Screen } from './ui';

interface Props extends PropsWithChildren {
    /** It stands for one card, and the rest of the screen goes on. */
    card?: boolean;
    /** Within a navigator, it gives the failed screen a top bar with its way back. */
    title?: string;
}

/** Shows a way on in place of a screen or card that failed to draw. */
export class CrashBoundary extends Component<Props> {
    state = { crashed: false };

    static getDerivedStateFromError(): { crashed: boolean } {
        return { crashed: true };
    }

    componentDidCatch(error: unknown): void {
        reportCrash(error);
    }

    render(): ReactNode {
        if (!this.state.crashed) return this.props.children;
        const words = {
            title: i18n.t('common.crashed.title'),
            message: i18n.t('common.crashed.message'),
            action: {
                label: i18n.t('common.retry'),
                onPress: () => this.setState({ crashed: false }),
            },
        };
        return this.props.card ? (
            <Notice tone="warning" {...words} />
        ) : (
            <Screen title={this.props.title}>
                <MessageCard icon="alert-circle" tone="danger" {...words} />
            </Screen>
        );
    }
}

/** Cards of which each may fail to draw without the others. */
export function SeparateCards({ children }: PropsWithChildren): ReactNode {
    return Children.map(children, (card) => (
        <CrashBoundary card>{card}</CrashBoundary>
    ));
}

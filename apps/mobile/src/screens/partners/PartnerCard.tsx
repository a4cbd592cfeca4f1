import { Card, Icon, Inline, Pill, Row, type RowProps } from '@/components/ui';
import { openPage } from '@/features/partners/openPage';
import { useLanguage } from '@/i18n';
import type {
    PartnerCategory,
    PartnerService,
} from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const LOOKS: Record<PartnerCategory, Pick<RowProps, 'icon' | 'tone'>> = {
    food: { icon: 'nutrition', tone: 'success' },
    medical: { icon: 'medkit', tone: 'danger' },
    living: { icon: 'home', tone: 'warning' },
    transport: { icon: 'car', tone: 'secondary' },
};

export function PartnerCard({
    partner,
}: {
    partner: PartnerService;
}): ReactNode {
    const { t } = useTranslation();
    const chinese = useLanguage() === 'zh-TW';
    return (
        <Card onPress={() => openPage(partner.url)}>
            <Row
                flush
                {...LOOKS[partner.category]}
                title={chinese ? partner.titleZh : partner.title}
                detail={chinese ? partner.summaryZh : partner.summary}
                trailing={<Icon name="open-outline" color="hint" />}
            />
            {partner.sample && (
                <Inline>
                    <Pill tone="warning" label={t('partners.sample')} />
                </Inline>
            )}
        </Card>
    );
}

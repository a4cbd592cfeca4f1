import type { PartnerService } from '@medication-reminder/core';

/** No real business: every address is at example.com. */
export const SAMPLE_PARTNERS: Omit<
    PartnerService,
    'id' | 'active' | 'sample'
>[] = [
    {
        category: 'food',
        title: 'Nutrition advice',
        titleZh: '營養諮詢',
        summary: 'Meal ideas with less salt and sugar.',
        summaryZh: '少鹽、少糖的三餐搭配建議。',
        url: 'https://example.com/nutrition',
    },
    {
        category: 'medical',
        title: 'Home pharmacist visits',
        titleZh: '藥師到府服務',
        summary: 'A pharmacist goes through your medicines with you at home.',
        summaryZh: '藥師到家裡，陪您一起整理正在使用的藥品。',
        url: 'https://example.com/pharmacist',
    },
    {
        category: 'living',
        title: 'Home assistive devices',
        titleZh: '居家輔具',
        summary: 'Grab rails, shower chairs and walking aids.',
        summaryZh: '安全扶手、洗澡椅與助行器。',
        url: 'https://example.com/assistive-devices',
    },
    {
        category: 'living',
        title: 'Active-living classes',
        titleZh: '樂齡運動課程',
        summary: 'Gentle strength and balance classes in small groups.',
        summaryZh: '小班制的肌力與平衡課程，強度溫和。',
        url: 'https://example.com/classes',
    },
    {
        category: 'transport',
        title: 'Rides to the clinic',
        titleZh: '就醫接送',
        summary: 'Book a wheelchair-friendly car for your next visit.',
        summaryZh: '預約可乘坐輪椅的車輛，接送您回診。',
        url: 'https://example.com/rides',
    },
];

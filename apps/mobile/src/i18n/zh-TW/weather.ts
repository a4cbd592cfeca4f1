import type { weather as english } from '../en/weather';
import type { Translation } from '../translation';

export const weather: Translation<typeof english> = {
    title: '天氣與空氣品質',
    invitation: '查看您所在地今天的天氣與空氣品質。',
    chooseCity: '選擇縣市',
    useLocation: '使用目前位置',
    changePlace: '更改地點',
    cities: '縣市',
    nearYou: '目前位置',
    air: '空氣品質：{{level}}',
    airLevels: {
        good: '良好',
        fair: '普通',
        moderate: '略差',
        poor: '不良',
        veryPoor: '非常不良',
    },
    details: '濕度 {{humidity}}% · PM2.5 {{pm25}} µg/m³',
    sample: '範例，並非實際天氣',
    updated: '更新時間：{{time}}',
    outdated: '目前無法更新。上次更新：{{time}}',
    failed: '無法取得天氣資料。',
    errors: {
        location_denied: '未允許使用位置，請改為選擇縣市。',
        location_unavailable: '找不到您的位置，請改為選擇縣市。',
    },
};

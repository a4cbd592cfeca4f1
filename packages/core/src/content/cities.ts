import { foldText, type Bilingual } from '../common';

/** Taiwan's 22 cities and counties: the west from north to south, the east, the islands. */
export const CITIES: readonly Bilingual[] = Object.entries({
    Keelung: '基隆市',
    Taipei: '臺北市',
    'New Taipei': '新北市',
    Taoyuan: '桃園市',
    'Hsinchu City': '新竹市',
    'Hsinchu County': '新竹縣',
    Miaoli: '苗栗縣',
    Taichung: '臺中市',
    Changhua: '彰化縣',
    Nantou: '南投縣',
    Yunlin: '雲林縣',
    'Chiayi City': '嘉義市',
    'Chiayi County': '嘉義縣',
    Tainan: '臺南市',
    Kaohsiung: '高雄市',
    Pingtung: '屏東縣',
    Yilan: '宜蘭縣',
    Hualien: '花蓮縣',
    Taitung: '臺東縣',
    Penghu: '澎湖縣',
    Kinmen: '金門縣',
    Lienchiang: '連江縣',
}).map(([name, nameZh]) => ({ name, nameZh }));

const fold = (text: string): string => foldText(text).replace('台', '臺');

/** By either name, with or without "city" or "county". A city comes first. */
export function findCity(typed: string): Bilingual | undefined {
    const wanted = fold(typed);
    return CITIES.find(({ name, nameZh }) => {
        const stem = name.replace(/ (City|County)$/, '');
        const kind = nameZh.endsWith('市') ? 'city' : 'county';
        return [stem, stem + kind, nameZh, nameZh.slice(0, -1)].some(
            (spelling) => fold(spelling) === wanted,
        );
    });
}

// Made-up drug files in the real file's columns.

export const HEADER =
    '異動,藥品代號,藥品英文名稱,藥品中文名稱,成分,規格量,規格單位,單複方,支付價,有效起日,有效迄日,藥商,製造廠名稱,劑型,藥品分類,分類分組名稱,ATC代碼,給付規定章節,藥品代碼超連結,給付規定章節連結';

const PLAIN = {
    name: 'TESTOPINE TABLETS 5MG',
    nameZh: '測試平錠５毫克',
    ingredients: 'TESTOPINE (BESYLATE) 5 MG',
    price: '2.00',
    from: '1040101',
    to: '9991231',
};
export type Period = Partial<typeof PLAIN> & { code: string };

const quoted = (text: string) => `"${text.replaceAll('"', '""')}"`;

export function drugLine(period: Period): string {
    const { code, name, nameZh, ingredients, price, from, to } = {
        ...PLAIN,
        ...period,
    };
    const link = `https://drugs.example/web/licences/results/by-number?licence=${code}`;
    return `,${code},${quoted(name)},${quoted(nameZh)},${quoted(ingredients)},,,單方,${price},${from},${to},範例藥品股份有限公司,範例製藥股份有限公司範例廠,錠劑,一般學名藥,"PRICE GROUP , 一般錠劑膠囊劑 , 1.00 MG",Z00AA00,,${link},${link}`;
}

export const drugFile = (periods: Period[]): string =>
    `\ufeff${[HEADER, ...periods.map(drugLine)].join('\r\n')}\r\n`;

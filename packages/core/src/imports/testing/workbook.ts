import { strToU8, zipSync } from 'fflate';

type Cell = string | number | Date | null;

const NS = 'http://schemas.openxmlformats.org';

function cellXml(cell: Cell, at: string) {
    if (cell === null) return '';
    if (cell instanceof Date)
        return `<c r="${at}" s="1"><v>${+cell / 86_400_000 + 25_569}</v></c>`;
    if (typeof cell === 'number') return `<c r="${at}"><v>${cell}</v></c>`;
    return `<c r="${at}" t="inlineStr"><is><t>${cell}</t></is></c>`;
}

/** The least that makes an .xlsx file. A date's UTC fields are what its cell shows. */
export function workbook(sheets: Record<string, Cell[][]>) {
    const names = Object.keys(sheets);
    const each = (xml: (number: number, name: string) => string) =>
        names.map((name, index) => xml(index + 1, name)).join('');
    const files = {
        'xl/workbook.xml': `<workbook xmlns="${NS}/spreadsheetml/2006/main" xmlns:r="${NS}/officeDocument/2006/relationships"><sheets>${each((n, name) => `<sheet name="${name}" sheetId="${n}" r:id="r${n}"/>`)}</sheets></workbook>`,
        'xl/_rels/workbook.xml.rels': `<Relationships>${each((n) => `<Relationship Id="r${n}" Type="${NS}/officeDocument/2006/relationships/worksheet" Target="worksheets/sheet${n}.xml"/>`)}<Relationship Id="s" Type="${NS}/officeDocument/2006/relationships/styles" Target="styles.xml"/></Relationships>`,
        'xl/styles.xml':
            '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22" applyNumberFormat="1"/></cellXfs></styleSheet>',
    };
    names.forEach((name, index) => {
        const rows = sheets[name].map(
            (cells, row) =>
                `<row r="${row + 1}">${cells.map((cell, column) => cellXml(cell, `${String.fromCharCode(65 + column)}${row + 1}`)).join('')}</row>`,
        );
        files[`xl/worksheets/sheet${index + 1}.xml`] =
            `<worksheet><sheetData>${rows.join('')}</sheetData></worksheet>`;
    });
    return zipSync(
        Object.fromEntries(
            Object.entries(files).map(([path, xml]) => [path, strToU8(xml)]),
        ),
    );
}

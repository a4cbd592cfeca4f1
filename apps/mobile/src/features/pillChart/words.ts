import type {
    DoseUnit,
    MealTiming,
    MedicineForm,
    PillColor,
    PillShape,
} from '@medication-reminder/core';

// A language model wrote these, and no translator has checked them. Each is
// listed for review in docs/pill-chart.md.

export type Wording = readonly [zh: string, en: string, id: string, vi: string];

export const LABELS = {
    title: ['用藥表', 'Medicine chart', 'Jadwal obat', 'Bảng dùng thuốc'],
    printed: ['列印日期', 'Printed', 'Dicetak', 'Ngày in'],
    validUntil: ['適用到', 'Valid through', 'Berlaku sampai', 'Dùng đến hết'],
    medicine: ['藥品', 'Medicine', 'Obat', 'Thuốc'],
    date: ['號', 'Date', 'Tgl.', 'Ngày'],
    noDoseSoon: [
        '這段期間沒有排定',
        'None due on these dates',
        'Tidak ada jadwal pada periode ini',
        'Không có liều trong thời gian này',
    ],
    asNeeded: [
        '需要時才用',
        'Only when needed',
        'Hanya bila perlu',
        'Chỉ dùng khi cần',
    ],
    atMost: ['最多', 'At most', 'Paling banyak', 'Tối đa'],
    minutes: ['分鐘', 'minutes', 'menit', 'phút'],
    hours: ['小時', 'hours', 'jam', 'giờ'],
    paused: ['暫停中', 'Paused', 'Dihentikan sementara', 'Đang tạm ngưng'],
    unreadable: [
        '這張表無法顯示，請看藥袋',
        'Cannot be shown here: see the bag',
        'Tidak dapat ditampilkan: lihat kantong obat',
        'Không hiển thị được: xem túi thuốc',
    ],
    untranslated: [
        '※ 的文字沒有翻譯，請問家人。',
        'Text marked ※ is not translated: ask the family.',
        'Teks bertanda ※ tidak diterjemahkan: tanyakan kepada keluarga.',
        'Chữ có dấu ※ chưa được dịch: hãy hỏi gia đình.',
    ],
    bagWins: [
        '和藥袋不同時，以藥袋為準。藥有變動請重新列印。',
        'If this differs from the medicine bag, follow the bag. Print again when a medicine changes.',
        'Jika berbeda dengan kantong obat, ikuti kantong obat. Cetak ulang bila obat berubah.',
        'Nếu khác với túi thuốc, hãy làm theo túi thuốc. In lại khi thuốc thay đổi.',
    ],
    emergency: [
        '在台灣，緊急狀況請撥 119。',
        'In an emergency in Taiwan, call 119.',
        'Dalam keadaan darurat di Taiwan, telepon 119.',
        'Khi khẩn cấp ở Đài Loan, gọi 119.',
    ],
} satisfies Record<string, Wording>;

export const MEALS: Record<MealTiming, Wording> = {
    before: ['飯前', 'Before meals', 'Sebelum makan', 'Trước bữa ăn'],
    with: ['隨餐', 'With meals', 'Saat makan', 'Trong bữa ăn'],
    after: ['飯後', 'After meals', 'Sesudah makan', 'Sau bữa ăn'],
    emptyStomach: [
        '空腹',
        'On an empty stomach',
        'Saat perut kosong',
        'Lúc bụng đói',
    ],
};

export const UNITS: Record<DoseUnit, Wording> = {
    tablet: ['顆', 'tablet', 'tablet', 'viên'],
    capsule: ['顆', 'capsule', 'kapsul', 'viên nang'],
    sachet: ['包', 'sachet', 'bungkus', 'gói'],
    ml: ['毫升', 'ml', 'ml', 'ml'],
    mg: ['毫克', 'mg', 'mg', 'mg'],
    unit: ['單位', 'unit', 'unit', 'đơn vị'],
    puff: ['下', 'puff', 'hirupan', 'nhát hít'],
    spray: ['下', 'spray', 'semprotan', 'nhát xịt'],
    drop: ['滴', 'drop', 'tetes', 'giọt'],
    patch: ['片', 'patch', 'lembar', 'miếng'],
    application: ['次', 'application', 'olesan', 'lần bôi'],
    injection: ['針', 'injection', 'suntikan', 'mũi tiêm'],
    suppository: ['顆', 'suppository', 'supositoria', 'viên đặt'],
};

export const FORMS: Record<
    Exclude<MedicineForm, 'tablet' | 'capsule'>,
    Wording
> = {
    sublingual: [
        '舌下含服',
        'Under the tongue',
        'Di bawah lidah',
        'Ngậm dưới lưỡi',
    ],
    powder: ['藥粉', 'Powder', 'Serbuk', 'Thuốc bột'],
    liquid: ['藥水', 'Liquid', 'Obat cair', 'Thuốc nước'],
    injection: ['注射', 'Injection', 'Suntik', 'Thuốc tiêm'],
    inhaler: ['吸入劑', 'Inhaler', 'Obat hirup', 'Thuốc hít'],
    eyeDrops: ['眼藥水', 'Eye drops', 'Tetes mata', 'Thuốc nhỏ mắt'],
    drops: ['滴劑', 'Drops', 'Obat tetes', 'Thuốc nhỏ giọt'],
    spray: ['噴劑', 'Spray', 'Obat semprot', 'Thuốc xịt'],
    patch: ['貼片', 'Patch', 'Obat tempel', 'Miếng dán'],
    cream: ['藥膏', 'Cream', 'Salep', 'Thuốc bôi'],
    suppository: ['塞劑', 'Suppository', 'Supositoria', 'Thuốc đặt'],
};

export const SHAPES: Record<PillShape, Wording> = {
    round: ['圓形', 'round', 'bulat', 'hình tròn'],
    oval: ['橢圓形', 'oval', 'oval', 'hình bầu dục'],
    oblong: ['長條形', 'oblong', 'lonjong', 'hình thuôn dài'],
    capsule: ['膠囊', 'capsule', 'kapsul', 'viên nang'],
    triangle: ['三角形', 'triangle', 'segitiga', 'hình tam giác'],
    square: ['方形', 'square', 'persegi', 'hình vuông'],
    pentagon: ['五角形', 'five-sided', 'segi lima', 'hình ngũ giác'],
    hexagon: ['六角形', 'six-sided', 'segi enam', 'hình lục giác'],
};

export const COLORS: Record<PillColor, Wording> = {
    white: ['白色', 'White', 'Putih', 'Màu trắng'],
    yellow: ['黃色', 'Yellow', 'Kuning', 'Màu vàng'],
    orange: ['橘色', 'Orange', 'Oranye', 'Màu cam'],
    pink: ['粉紅色', 'Pink', 'Merah muda', 'Màu hồng'],
    red: ['紅色', 'Red', 'Merah', 'Màu đỏ'],
    brown: ['咖啡色', 'Brown', 'Cokelat', 'Màu nâu'],
    green: ['綠色', 'Green', 'Hijau', 'Màu xanh lá'],
    blue: ['藍色', 'Blue', 'Biru', 'Màu xanh dương'],
    purple: ['紫色', 'Purple', 'Ungu', 'Màu tím'],
    grey: ['灰色', 'Grey', 'Abu-abu', 'Màu xám'],
};

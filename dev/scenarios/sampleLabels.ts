/** The OCR lines of invented labels, by name. */
export const SAMPLE_LABELS: Record<string, string[]> = {
  flower: [
    'FERN HOLLOW FARMS',
    'Blue Dream',
    'Hybrid | Cannabis Flower',
    'Total THC: 21.4%',
    'Total CBD: 0.08%',
    'Total Terpenes',
    '2.1%',
    'Net Wt 3.5 g',
    'Keep out of reach of children',
  ],
  edible: [
    'SLOW TIDE',
    'Blackberry Gummies',
    'Indica',
    'Per serving: THC 5 mg, CBD 10 mg',
    'Per package: THC 100 mg, CBD 200 mg',
    '20 servings',
  ],
  vape: ['Kestrel Extracts', 'Live Resin Cartridge', 'Strain: Tangie', 'THC 78.2%', 'CBD 0-1%'],
  receipt: ['CORNER GROCERY', 'Oat milk 4.29', 'Total 4.29'],
};

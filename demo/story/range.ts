/** `popularity` is an item's weight in a shopper's choice. */
type Line = [name: string, price: string, cost: string, popularity: number, unit?: string];

interface Shelf {
  category: string;
  supplier?: string;
  leadTimeDays: number;
  taxRate?: number;
  lines: Line[];
}

export const OWN_MAKE = 'Our kitchen';
export const RAW = 'Ingredients';

export const range: Shelf[] = [
  {
    category: 'Bakery',
    supplier: 'Stone Mill Bakery',
    leadTimeDays: 2,
    lines: [
      ['Sourdough loaf', '6.50', '3.10', 9],
      ['Butter croissants, 4', '7.80', '3.70', 7],
      ['Seeded rye bread', '5.90', '2.85', 4],
      ['Pita bread, 6', '3.40', '1.45', 5],
      ['Pistachio baklava 250g', '12.50', '6.40', 3],
    ],
  },
  {
    category: 'Dairy',
    supplier: 'Green Valley Dairy',
    leadTimeDays: 3,
    lines: [
      ['Whole milk 1L', '2.40', '1.55', 10],
      ['Greek yoghurt 500g', '4.80', '2.70', 6],
      ['Free-range eggs, 12', '6.20', '3.90', 8],
      ['Salted butter 250g', '5.40', '3.20', 5],
      ['Halloumi 225g', '7.90', '4.45', 4],
      ['Aged cheddar 300g', '9.60', '5.30', 4],
    ],
  },
  {
    category: 'Coffee & tea',
    supplier: 'Quayside Roasters',
    leadTimeDays: 5,
    taxRate: 5,
    lines: [
      ['Espresso beans 1kg', '32.00', '17.50', 5],
      ['Ethiopian filter coffee 250g', '13.50', '7.10', 4],
      ['Cardamom coffee 250g', '11.90', '6.20', 3],
      ['Earl Grey, 50 bags', '6.80', '3.30', 3],
      ['Mint green tea 100g', '7.40', '3.50', 2],
    ],
  },
  {
    category: 'Pantry',
    supplier: 'Levant Fine Foods',
    leadTimeDays: 7,
    lines: [
      ['Olive oil 750ml', '18.90', '10.80', 7],
      ['Kalamata olives 350g', '7.20', '3.80', 4],
      ['Tahini 400g', '6.90', '3.60', 3],
      ['Basmati rice 2kg', '9.80', '5.70', 4],
      ['Spaghetti 500g', '3.60', '1.75', 5],
      ['Plum tomatoes 400g', '2.30', '1.10', 5],
      ['Wildflower honey 450g', '13.80', '7.60', 3],
      ['Medjool dates 500g', '11.50', '6.10', 4],
      ['Dark chocolate 100g', '4.50', '2.15', 5],
    ],
  },
  {
    category: 'Drinks',
    supplier: 'Clearspring Drinks',
    leadTimeDays: 4,
    taxRate: 10,
    lines: [
      ['Orange juice 1L', '5.60', '3.05', 6],
      ['Sparkling water 750ml', '2.20', '0.90', 6],
      ['Cloudy lemonade 750ml', '4.20', '1.95', 3],
      ['Pomegranate juice 1L', '7.50', '4.10', 2],
    ],
  },
  {
    category: 'Home',
    supplier: 'Linen & Clay',
    leadTimeDays: 10,
    taxRate: 10,
    lines: [
      ['Olive wood board', '38.00', '18.00', 1],
      ['Stoneware mug', '14.00', '5.80', 2],
      ['Laurel soap', '5.50', '2.20', 2],
    ],
  },
  {
    category: OWN_MAKE,
    leadTimeDays: 2,
    lines: [
      ['Almond granola 500g', '9.90', '4.30', 5],
      ['Fig jam 300g', '7.60', '3.20', 3],
    ],
  },
  {
    category: RAW,
    supplier: 'Levant Fine Foods',
    leadTimeDays: 7,
    lines: [
      ['Rolled oats', '3.20', '1.90', 0, 'kg'],
      ['Whole almonds', '19.00', '12.40', 0, 'kg'],
      ['Dried figs', '14.00', '8.60', 0, 'kg'],
      ['Cane sugar', '2.60', '1.40', 0, 'kg'],
    ],
  },
];

export const recipes: Record<string, Record<string, string>> = {
  'Almond granola 500g': { 'Rolled oats': '0.35', 'Whole almonds': '0.12', 'Cane sugar': '0.05' },
  'Fig jam 300g': { 'Dried figs': '0.15', 'Cane sugar': '0.12' },
};

export const customerNames = [
  'Lighthouse Café',
  'Old Town Hotel',
  'Hillside School',
  'Cedar Grill',
  'Marina Sailing Club',
  'Corner Bistro',
  'Riverside Catering',
  'مطعم الياسمين',
];

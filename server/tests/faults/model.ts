// What a shop's figures should be, in whole units and minor units. It shares no code with the product.

const add = (numbers) => numbers.reduce((total, value) => total + value, 0);
const share = (amount, part, whole) => Math.floor((2 * amount * part + whole) / (2 * whole));

export class Model {
  shelves = new Map();
  lastNumbers = {};
  books = {
    cash: 0,
    card_clearing: 0,
    receivable: 0,
    sales: 0,
    output_tax: 0,
    bad_debts: 0,
    employee_loans: 0,
    wages: 0,
  };

  shelf(item, branchId) {
    const key = `${item.id} ${branchId}`;
    if (!this.shelves.has(key)) this.shelves.set(key, { qty: 0, low: false, alerts: 0 });
    return this.shelves.get(key);
  }

  has = (branchId, lines) => lines.every(({ item, qty }) => this.shelf(item, branchId).qty >= qty);

  move(item, branchId, qty) {
    const shelf = this.shelf(item, branchId);
    shelf.qty += qty;
    const low = shelf.qty <= item.level;
    if (low && !shelf.low) shelf.alerts++;
    shelf.low = low;
  }

  post(debited, credited, amount) {
    this.books[debited] += amount;
    this.books[credited] -= amount;
  }

  sell(cart) {
    const lines = cart.lines.map((line) => {
      const tax = share(line.qty * line.price, line.item.taxRate, 100);
      // A count has already taken off what was sold offline before it.
      this.move(line.item, cart.branchId, line.counted ? 0 : -line.qty);
      const total = line.qty * line.price + tax;
      return { ...line, tax, total, left: { qty: line.qty, total, tax } };
    });
    const total = add(lines.map((line) => line.total));
    const account = { cash: 'cash', card: 'card_clearing', credit: 'receivable' }[cart.payment];
    this.post(account, 'sales', total);
    this.post('sales', 'output_tax', add(lines.map((line) => line.tax)));
    const number = (this.lastNumbers[cart.branchId] = (this.lastNumbers[cart.branchId] ?? 0) + 1);
    return {
      ...cart,
      lines,
      total,
      number,
      owed: cart.payment === 'credit' ? total : 0,
      writtenOff: 0,
      touched: false,
    };
  }

  takeBack(sale, line, qty, branchId) {
    const part = (figure) =>
      qty === line.left.qty
        ? line.left[figure]
        : Math.min(share(line[figure], qty, line.qty), line.left[figure]);
    const [amount, tax] = [part('total'), part('tax')];
    line.left = {
      qty: line.left.qty - qty,
      total: line.left.total - amount,
      tax: line.left.tax - tax,
    };

    const debt = Math.min(amount, sale.owed);
    const forgiven = Math.min(amount - debt, sale.writtenOff);
    Object.assign(sale, {
      owed: sale.owed - debt,
      writtenOff: sale.writtenOff - forgiven,
      touched: true,
    });
    this.post('sales', 'receivable', debt);
    this.post('sales', 'bad_debts', forgiven);
    this.post(
      'sales',
      sale.payment === 'card' ? 'card_clearing' : 'cash',
      amount - debt - forgiven,
    );
    this.post('output_tax', 'sales', tax);
    this.move(line.item, branchId, qty);
    return amount;
  }

  settle(sale, amount, account) {
    this.post(account, 'receivable', amount);
    sale.owed -= amount;
    if (account === 'bad_debts') sale.writtenOff += amount;
    sale.touched = true;
  }
}

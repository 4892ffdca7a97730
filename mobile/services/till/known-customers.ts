import { catalogueApi } from '@erp/core/api/catalogue';
import type { CatalogueCustomer } from '@erp/core/schemas/catalogue';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../api/client';
import { createSearchIndex } from './search-index';
import { createShelf } from './shelf';
import type { Surroundings } from './surroundings';

const textOf = ({ name, phone }: CatalogueCustomer) =>
  phone ? `${name} ${phone} ${phone.replace(/\D/g, '')}` : name;

/** The business's customers as the device knows them. */
export function knownCustomers(around: Surroundings) {
  const shelf = createShelf<CatalogueCustomer>(around, 'customers');
  const index = createSearchIndex(textOf);
  const view = () => ({ search: (query: string, limit: number) => index.find(query, limit) });
  const state = createStore(view);

  function put(customer: CatalogueCustomer) {
    shelf.set(customer);
    index.put(customer);
  }

  function publish() {
    index.settle();
    state.setState(view());
  }

  return {
    state,
    load: () => shelf.load((customer) => index.put(customer)).then(publish),
    /** Takes in a customer made at this till, unless the server's copy is here already. */
    add(customer: CatalogueCustomer) {
      if (shelf.get(customer.id)) return;
      put(customer);
      publish();
    },
    async pull(client: ApiClient) {
      await shelf.pull(async (query) => {
        const page = await client.call(catalogueApi.customers, { query });
        page.items.forEach(put);
        return page;
      });
      publish();
      await shelf.save();
    },
  };
}

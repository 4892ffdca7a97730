import { westernDigits } from '@erp/core/rules/typed-text';
import type { CatalogueCustomer } from '@erp/core/schemas/catalogue';
import { newCustomer } from '@erp/core/schemas/customers';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { v4 as newId } from 'uuid';
import { useStore } from 'zustand';
import { space } from '@/constants/tokens';
import { useMember } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { tillText } from '@/i18n/till';
import { FormDialog, useLocalForm } from '../form';
import { present, Sheet } from '../overlays';
import { Row, SearchBox } from '../ui';
import { useCounter, useTill } from './useTill';
import { useTypeInto } from './useTypeInto';

const SHOWN = 50;

function NewCustomer({
  typed,
  close,
}: {
  typed: string;
  close: (customer?: CatalogueCustomer) => void;
}) {
  const t = useText(tillText);
  const common = useText(commonText);
  const till = useTill();
  const member = useMember();
  const [id] = useState(() => newId());
  const form = useLocalForm(newCustomer, {
    fixed: { id },
    initial: /^[\d\s+()-]+$/.test(westernDigits(typed)) ? { phone: typed } : { name: typed },
    fields: [
      { name: 'name', label: common('name'), autoFocus: true },
      { name: 'phone', type: 'phone', label: t('phone') },
    ],
    async onSubmit(customer) {
      await till.addCustomer(customer, member);
      close({ ...customer, phone: customer.phone ?? null });
    },
  });
  return <FormDialog title={t('newCustomer')} form={form} onClose={close} />;
}

function Customers({ close }: { close: () => void }) {
  const t = useText(tillText);
  const { catalogue, counter } = useTill();
  const current = useCounter().cart.customer;
  const [typed, setTyped] = useState('');
  const found = useStore(catalogue.customers.state).search(typed, SHOWN);

  function choose(customer?: CatalogueCustomer) {
    counter.change((cart) => ({ ...cart, customer }));
    close();
  }

  async function create() {
    const made = await present<CatalogueCustomer>((done) => (
      <NewCustomer typed={typed.trim()} close={done} />
    ));
    if (made) choose(made);
  }

  return (
    <>
      <View style={styles.search}>
        <SearchBox
          ref={useTypeInto(true)}
          label={t('findCustomer')}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => typed.trim() && (found[0] ? choose(found[0]) : create())}
        />
      </View>
      <FlatList
        data={found}
        ListHeaderComponent={
          <>
            <Row
              icon="account-plus-outline"
              title={t('newCustomer')}
              subtitle={typed.trim()}
              onPress={create}
            />
            {current && (
              <Row
                icon="account-off-outline"
                iconTone="neutral"
                title={t('noCustomer')}
                onPress={() => choose()}
              />
            )}
          </>
        }
        renderItem={({ item }) => (
          <Row
            icon="account-outline"
            iconTone="neutral"
            title={item.name}
            subtitle={item.phone}
            selected={item.id === current?.id}
            onPress={() => choose(item)}
          />
        )}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

/** Sets the cart's customer, from those on the device or a new one. */
export const pickCustomer = () =>
  present<undefined>((close) => (
    <Sheet title={tillText.t('customer')} onClose={close}>
      <Customers close={close} />
    </Sheet>
  ));

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});

import { boqApi, certificatesApi, projectsApi, subcontractsApi } from '@erp/core/api/projects';
import type { Events, Firm } from './firm';
import { on } from './lists';

type BoqLine = [description: string, unit: string, qty: number, rate: number];

async function startProject(
  { as: { projects } }: Firm,
  name: string,
  clientName: string,
  boq: BoqLine[],
) {
  const { id } = await projects(projectsApi.create, { body: { name, clientName } });
  const lineIds: string[] = [];
  for (const [description, unit, qty, rate] of boq) {
    const line = await projects(boqApi.add, {
      params: { id },
      body: { description, unit, qty, rate },
    });
    lineIds.push(line.id);
  }
  const certify = (...percents: number[]) => {
    const lines = lineIds.map((boqLineId, index) => ({
      boqLineId,
      cumPercent: percents[index] ?? 0,
    }));
    return projects(certificatesApi.create, { body: { projectId: id, lines } });
  };
  const subcontract = (partyName: string, scope: string, value: number) =>
    projects(subcontractsApi.create, { body: { projectId: id, partyName, scope, value } });
  return { certify, subcontract };
}

/** The grocer also fits out coffee bars for its trade customers. */
export async function projectEvents(firm: Firm): Promise<Events> {
  const { projects } = firm.as;
  const bar = await startProject(firm, 'Lobby coffee bar', 'Old Town Hotel', [
    ['Strip out and prepare', 'm²', 40, 35],
    ['Plumbing and power points', 'points', 14, 180],
    ['Floor tiling', 'm²', 40, 85],
    ['Oak counter', 'm', 6, 950],
    ['Espresso machine, installed', 'set', 1, 7400],
  ]);
  const joinery = await bar.subcontract('Northside Joinery', 'Build and fit the counter', 3900);
  const services = await bar.subcontract('Harbour Electrical', 'Wiring and plumbing', 1700);
  const pay = ({ id }: { id: string }, amount: number) =>
    projects(subcontractsApi.pay, { params: { id }, body: { amount } });

  return {
    async 50() {
      const first = on(await bar.certify(100, 60, 20));
      await projects(certificatesApi.issue, first);
      await projects(certificatesApi.pay, first);
    },
    40: () => pay(services, 1700),
    20: () => pay(joinery, 1500),
    16: async () => projects(certificatesApi.issue, on(await bar.certify(100, 100, 80, 40))),
    8: () =>
      startProject(firm, 'Clubhouse kiosk', 'Marina Sailing Club', [
        ['Serving hatch', 'set', 1, 2200],
        ['Shelving', 'm', 12, 140],
      ]),
  };
}

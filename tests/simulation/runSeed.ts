import { countBy, isEqual, sum } from 'es-toolkit';
import type { Pool } from 'pg';

import { verifyInvariants } from '@/server/db/invariants';
import { createDatabase } from '@/server/db/pool';
import { invariants } from '@/server/modules';
import { Random } from '@/server/solver/search/random';

import type { SimulationBuild } from './build';
import { createCluster } from './cluster';
import { startDevice } from './device';
import {
  installWriteLog,
  readCountedQuantities,
  readEffects,
  readPickedQuantities,
  readStockLevels,
} from './effects';
import { createFaultInjector } from './faults';
import { createRoundRecords, createFixtures, type Fixtures } from './fixtures';
import { checkEndState } from './model';
import { createOffice } from './office';
import { createRoundPlanner } from './workload';

type Device = Awaited<ReturnType<typeof startDevice>>;

async function planRounds(fixtures: Fixtures, random: Random, commandCount: number) {
  const planRound = createRoundPlanner(fixtures, random);
  const rounds: ReturnType<typeof planRound>[] = [];
  for (let remainingCount = commandCount; remainingCount > 0;) {
    const { commands, officeWrites } = planRound(await createRoundRecords(fixtures, random));
    rounds.push({ commands: commands.slice(0, remainingCount), officeWrites });
    remainingCount -= commands.length;
  }
  return rounds;
}

/** Reads again if a job applied a waiting signature between the reads. */
async function readEndState(pool: Pool, devices: Device[]) {
  const effects = await readEffects(pool);
  const remainingItems = (await Promise.all(devices.map((device) => device.listRemainingItems()))).flat();
  const endState = {
    effects,
    remainingItems,
    finalStock: await readStockLevels(pool),
    countedQuantities: await readCountedQuantities(pool),
    pickedQuantities: await readPickedQuantities(pool),
  };
  return isEqual(effects, await readEffects(pool)) ? endState : readEndState(pool, devices);
}

/** Runs `commandCount` commands on a new database. The seed fixes the workload and each device's random stream. */
export async function runSeed(build: SimulationBuild, seed: number, commandCount: number) {
  const random = new Random(seed);
  const faults = createFaultInjector();
  const cluster = await createCluster(build.directory);
  const { pool } = cluster;
  const devices: Device[] = [];
  try {
    await cluster.startInstances();
    await installWriteLog(pool);
    const fixtures = await createFixtures(cluster);
    const rounds = await planRounds(fixtures, random, commandCount);
    const initialStock = await readStockLevels(pool);
    for (const user of [...fixtures.warehouseUsers, ...fixtures.drivers]) {
      const deviceRandom = new Random(random.drawIndex(2 ** 31));
      const drawFault = (type) => faults.drawFault(type, deviceRandom);
      devices.push(await startDevice(build, user, { cluster, random: deviceRandom, drawFault }));
    }

    const office = createOffice(cluster, fixtures.company.manager.token, random);
    for (const { commands, officeWrites } of rounds) {
      await Promise.all([
        ...devices.map(async (device) => {
          for (const command of commands)
            if (command.userId === device.user.id) await device.performCommand(command);
        }),
        office.workRound(officeWrites),
      ]);
    }
    await Promise.all(devices.map((device) => device.drainOutbox()));

    const commands = devices.flatMap((device) => device.acceptedCommands);
    const endState = await readEndState(pool, devices);
    const { remainingItems } = endState;
    const { savedCommands, failures, ...counts } = checkEndState({ ...endState, commands, initialStock });
    for (const { description, records } of await verifyInvariants(createDatabase(pool), invariants))
      if (records.length > 0) failures.push(`invariant "${description}" fails for ${records.join(', ')}`);
    return {
      commandCount: commands.length,
      faultCount: sum(Object.values(faults.counts)),
      ...counts,
      problemCount: remainingItems.length,
      appliedByManagerCount: office.getAppliedCount(),
      failures: [...cluster.failures, ...failures],
      faultCountsByType: faults.counts,
      savedCountsByAction: countBy(savedCommands, (command) => command.action),
      problemCountsByCode: countBy(remainingItems, (item) => item.problem?.code ?? 'no_reply'),
    };
  } finally {
    for (const device of devices) device.stopDevice();
    await cluster.stopCluster();
  }
}

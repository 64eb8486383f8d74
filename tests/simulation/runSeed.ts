import { attemptAsync, countBy, sum } from 'es-toolkit';

import { verifyInvariants } from '@/server/db/invariants';
import { createDatabase } from '@/server/db/pool';
import { invariants } from '@/server/modules';
import { Random } from '@/server/solver/search/random';

import { createHttpClient } from '../helpers/httpClient';
import type { SimulationBuild } from './build';
import { createCluster } from './cluster';
import { startDevice } from './device';
import { countEffects, installWriteLog, readStockLevels } from './effects';
import { createFaultInjector } from './faults';
import { createRoundRecords, createWorld, type World } from './fixtures';
import { checkEndState } from './model';
import { createRoundPlanner } from './workload';

async function planRounds(world: World, random: Random, commandCount: number) {
  const planRound = createRoundPlanner(world, random);
  const rounds: ReturnType<typeof planRound>[] = [];
  for (let remainingCount = commandCount; remainingCount > 0;) {
    const { commands, officeWrites } = planRound(await createRoundRecords(world, random));
    rounds.push({ commands: commands.slice(0, remainingCount), officeWrites });
    remainingCount -= commands.length;
  }
  return rounds;
}

/** Runs `commandCount` commands on a new database. The seed fixes the workload and each device's random stream. */
export async function runSeed(build: SimulationBuild, seed: number, commandCount: number) {
  const random = new Random(seed);
  const faults = createFaultInjector();
  const cluster = await createCluster(build.directory);
  const { pool } = cluster;
  const devices: Awaited<ReturnType<typeof startDevice>>[] = [];
  try {
    await cluster.startInstances();
    await installWriteLog(pool);
    const world = await createWorld(cluster);
    const rounds = await planRounds(world, random, commandCount);
    const initialStock = await readStockLevels(pool);
    for (const user of [...world.warehouseUsers, ...world.drivers]) {
      const deviceRandom = new Random(random.drawIndex(2 ** 31));
      const drawFault = (type) => faults.drawFault(type, deviceRandom);
      devices.push(await startDevice(build, user, { cluster, random: deviceRandom, drawFault }));
    }

    for (const { commands, officeWrites } of rounds) {
      const manager = createHttpClient(random.drawItem(cluster.instances), world.company.manager.token);
      await Promise.all([
        ...devices.map(async (device) => {
          for (const command of commands)
            if (command.userId === device.user.id) await device.performCommand(command);
        }),
        // A write that fails, or loses its race, only leaves one conflict out.
        ...officeWrites.map(({ method, path, body }) =>
          attemptAsync(() => manager.sendRequest(method, path, { body })),
        ),
      ]);
    }
    await Promise.all(devices.map((device) => device.drainOutbox()));

    const commands = devices.flatMap((device) => device.acceptedCommands);
    const remainingItems = (await Promise.all(devices.map((device) => device.listRemainingItems()))).flat();
    const { savedCommands, failures, ...counts } = checkEndState({
      commands,
      remainingItems,
      initialStock,
      finalStock: await readStockLevels(pool),
      effectCounts: await countEffects(pool),
    });
    for (const { description, records } of await verifyInvariants(createDatabase(pool), invariants))
      if (records.length > 0) failures.push(`invariant "${description}" fails for ${records.join(', ')}`);
    return {
      commandCount: commands.length,
      faultCount: sum(Object.values(faults.counts)),
      ...counts,
      problemCount: remainingItems.length,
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

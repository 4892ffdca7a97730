const { fork } = require('node:child_process');

// The stand-in needs Node as it is, and not a phone's preset, so it runs in a process of its own.
module.exports = () =>
  new Promise((resolve, reject) => {
    globalThis.standIn = fork(require.resolve('./serve-shop.mts'), {
      execArgv: ['--import', 'tsx'],
    })
      .once('message', (shop) => resolve((process.env.STAND_IN_SHOP = JSON.stringify(shop))))
      .once('exit', () => reject(new Error('The stand-in did not start')));
  });

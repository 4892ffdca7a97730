module.exports = () => void globalThis.standIn.disconnect();

import core from './core.json';
import diary from './diary.json';
import growth from './growth.json';
import health from './health.json';
import log from './log.json';
import pdf from './pdf.json';
import settings from './settings.json';

export default { ...core, ...log, ...growth, ...diary, ...pdf, ...health, ...settings };

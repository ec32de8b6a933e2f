export { startStandIn as pickDriver } from '@/lib/home/stand-in/start-stand-in';

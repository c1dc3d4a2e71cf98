import { setTestEngineFactory } from '../storage/createTestStore';
import { openRealmEngine, shutDownRealm } from '../storage/temporaryRealms';

setTestEngineFactory(() => openRealmEngine());
afterAll(shutDownRealm);

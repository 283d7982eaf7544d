import { setGlobalOptions } from 'firebase-functions/options';

// maxInstances caps what a flood of requests to the public functions can cost.
setGlobalOptions({ region: 'us-central1', maxInstances: 10 });

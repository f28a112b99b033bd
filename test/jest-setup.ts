import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 177_064 });

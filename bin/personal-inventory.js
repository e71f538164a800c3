#!/usr/bin/env node
require('../build/package/serve.cjs');

packages:
  - apps/*
  - packages/*
  - bench
  - e2e

nodeLinker: hoisted

allowBuilds:
  "@parcel/watcher": false
  bun: true
  unrs-resolver: false

overrides:
  "@react-native/metro-config": 0.88.1

minimumReleaseAgeExclude:
  - zod@4.7.3

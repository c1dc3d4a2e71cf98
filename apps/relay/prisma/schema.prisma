generator client {
  provider     = "prisma-client"
  output       = "../src/generated"
  moduleFormat = "cjs"
}

datasource db {
  provider = "postgresql"
}

/// One encrypted change. The relay stores nothing else.
model RelayEnvelope {
  groupId    String   @db.Uuid
  /// Starts at 1 and has no gaps within a group.
  seq        BigInt
  deviceId   String   @db.Uuid
  /// Base64.
  nonce      String
  /// Base64.
  ciphertext String
  createdAt  DateTime @default(now()) @db.Timestamptz(3)

  @@id([groupId, seq])
}

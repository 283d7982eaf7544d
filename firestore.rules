rules_version = '2';

// A path without a match is denied, which covers the server-only collections.
// The field checks mirror models/schemas.js.
service cloud.firestore {
  match /databases/{database}/documents {
    function isVerified() {
      return request.auth != null
        && request.auth.token.get('email_verified', false) == true;
    }

    function isMemberOf(household) {
      return isVerified() && request.auth.uid in household.memberIds;
    }

    // memberIds is empty during deletion, which also stops the owner's writes.
    function isOwnerOf(household) {
      return isMemberOf(household) && request.auth.uid == household.ownerId;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9_-]{1,128}');
    }

    // size() counts UTF-16 units, of which each of 40 code points takes up to two.
    function isText(value) {
      return value is string && value.size() >= 1 && value.size() <= 80;
    }

    function isIntegerInRange(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    // Epoch milliseconds up to the end of the year 9999.
    function isTime(value) {
      return isIntegerInRange(value, 0, 253402300799999);
    }

    function isApplianceType(value) {
      return value in [
        'washer', 'dryer', 'dishwasher', 'oven', 'cooker', 'airConditioner', 'custom'
      ];
    }

    // Clients synchronize by updatedAt, so a device's clock must not set it.
    function hasServerTime() {
      return request.resource.data.updatedAt == request.time;
    }

    function getChangedKeys() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    // In the three validators, reading a missing field is an error, which denies.
    function isValidAppliance(data) {
      return data.keys().hasOnly([
          'type', 'name', 'customIcon', 'remindersOn', 'followUpsOn', 'sortOrder', 'updatedAt'
        ])
        && isApplianceType(data.type)
        && isText(data.name)
        && (data.customIcon == null || isId(data.customIcon))
        && data.remindersOn is bool
        && data.followUpsOn is bool
        && isIntegerInRange(data.sortOrder, 0, 9007199254740991);
    }

    function isValidProgram(data) {
      return data.keys().hasOnly(['applianceId', 'name', 'durationMin', 'createdAt', 'updatedAt'])
        && isId(data.applianceId)
        && isText(data.name)
        && (data.durationMin == null || isIntegerInRange(data.durationMin, 1, 1440))
        && isTime(data.createdAt);
    }

    function isValidSession(data) {
      return data.keys().hasOnly([
          'applianceId', 'applianceType', 'programId', 'programName', 'kind', 'plannedSec',
          'createdAt', 'startedAt', 'pausedAt', 'pausedTotalSec', 'endedAt', 'confirmedAt',
          'status', 'startedBy', 'note', 'shareId', 'replacedBy', 'updatedAt'
        ])
        && isId(data.applianceId)
        && isApplianceType(data.applianceType)
        && (data.programId == null || isId(data.programId))
        && (data.programName == null || isText(data.programName))
        && (data.kind == 'measure'
          ? data.plannedSec == null
          : data.kind in ['program', 'countdown'] && isIntegerInRange(data.plannedSec, 60, 86400))
        && isTime(data.createdAt)
        && isTime(data.startedAt)
        && (data.pausedAt == null ? data.status != 'paused' : isTime(data.pausedAt))
        && isIntegerInRange(data.pausedTotalSec, 0, 253402300799)
        && (data.endedAt == null ? data.status in ['running', 'paused'] : isTime(data.endedAt))
        && (data.confirmedAt == null || isTime(data.confirmedAt))
        && data.status in ['running', 'paused', 'awaitingConfirm', 'cancelled', 'completed']
        && (data.note == null || isText(data.note));
    }

    function isValidTombstone(data) {
      return data.keys().hasOnly(['status', 'startedBy', 'createdAt', 'updatedAt'])
        && data.status == 'deleted'
        && isTime(data.createdAt);
    }

    // The same order as in models/conflict.js. Active statuses are 0.
    function getStatusRank(data) {
      return {'cancelled': 1, 'completed': 2, 'deleted': 3}.get(data.status, 0);
    }

    // The last case is the replay of a write that has already been applied.
    function canOverwriteSession() {
      return getStatusRank(resource.data) == 0
        || getStatusRank(request.resource.data) > getStatusRank(resource.data)
        || getChangedKeys().hasOnly(['updatedAt']);
    }

    match /households/{householdId} {
      function getHousehold() {
        return get(/databases/$(database)/documents/households/$(householdId)).data;
      }

      allow read: if isMemberOf(resource.data);
      allow update: if isOwnerOf(resource.data)
        && hasServerTime()
        && getChangedKeys().hasOnly(['name', 'updatedAt'])
        && isText(request.resource.data.name);

      match /appliances/{applianceId} {
        allow read: if isMemberOf(getHousehold());
        allow create, update: if isOwnerOf(getHousehold())
          && hasServerTime()
          && isId(applianceId)
          && isValidAppliance(request.resource.data);
        allow delete: if isOwnerOf(getHousehold());
      }

      match /programs/{programId} {
        allow read: if isMemberOf(getHousehold());
        allow create, update: if isOwnerOf(getHousehold())
          && hasServerTime()
          && isId(programId)
          && isValidProgram(request.resource.data);
        allow delete: if isOwnerOf(getHousehold());
      }

      match /sessions/{sessionId} {
        function isWriteByStarter() {
          return isMemberOf(getHousehold())
            && request.resource.data.startedBy == request.auth.uid
            && hasServerTime();
        }

        allow read: if isMemberOf(getHousehold());
        allow create: if isWriteByStarter()
          && isId(sessionId)
          && !request.resource.data.keys().hasAny(['shareId', 'replacedBy'])
          && (isValidTombstone(request.resource.data) || isValidSession(request.resource.data));
        allow update: if isWriteByStarter()
          && !getChangedKeys().hasAny(['startedBy', 'createdAt'])
          && canOverwriteSession()
          && (isValidTombstone(request.resource.data)
            || (isValidSession(request.resource.data)
              && !getChangedKeys().hasAny(['applianceId', 'shareId', 'replacedBy'])));
      }
    }
  }
}

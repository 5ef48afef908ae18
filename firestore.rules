rules_version = '2';

// Everything that is not allowed below is denied. The server's Admin SDK bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function getEmployee(employeeId) {
      return get(/databases/$(database)/documents/employees/$(employeeId)).data;
    }

    function getCaller() {
      return getEmployee(request.auth.uid);
    }

    function isActive() {
      return request.auth != null && getCaller().active == true;
    }

    function isMember(companyId) {
      return isActive() && getCaller().companyId == companyId;
    }

    function isHr(companyId) {
      return isMember(companyId) && getCaller().role == 'hr';
    }

    function isOwner(employeeId) {
      return isActive() && request.auth.uid == employeeId;
    }

    function isManager(employeeId) {
      return isActive() && getCaller().role == 'manager' && employeeId in getCaller().reportIds;
    }

    function isOwnerOrHr(record) {
      return isOwner(record.employeeId) || isHr(record.companyId);
    }

    function isOwnerManagerOrHr(record) {
      return isOwnerOrHr(record) || isManager(record.employeeId);
    }

    function isOwnedByCaller(record) {
      return isOwner(record.employeeId) && record.companyId == getCaller().companyId;
    }

    // A trigger sets the field when the caller reaches one of WRITE_LIMITS.
    function isWithinWriteLimit(blockField) {
      let blockEndsAt = getCaller().get(blockField, null);
      return blockEndsAt == null || blockEndsAt <= request.time;
    }

    function hasExactKeys(record, keys) {
      return record.keys().hasAll(keys) && record.keys().hasOnly(keys);
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}');
    }

    // timestamp.date() fails, and so denies the write, for a date such as 2027-02-30.
    function isDate(value) {
      return value is string
        && value.matches('20[0-9]{2}-[0-9]{2}-[0-9]{2}')
        && timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10])).day() == int(value[8:10]);
    }

    function isInstant(value) {
      return value is timestamp && value.year() >= 2000 && value.year() < 2100;
    }

    function hasValidAttachment(record) {
      return (record.attachmentUrl == null && record.attachmentName == null && record.attachmentSizeBytes == null)
        || (isId(record.attachmentUrl)
          && isText(record.attachmentName, 200)
          && record.attachmentSizeBytes is int
          && record.attachmentSizeBytes > 0
          && record.attachmentSizeBytes <= 10 * 1024 * 1024);
    }

    match /companies/{companyId} {
      allow get: if isMember(companyId);
    }

    match /centers/{id} {
      allow read: if isMember(resource.data.companyId);
    }

    match /activities/{id} {
      allow read: if isMember(resource.data.companyId);
    }

    match /holidays/{id} {
      allow read: if isMember(resource.data.companyId);
    }

    match /payrollPeriods/{id} {
      allow read: if isMember(resource.data.companyId);
    }

    match /employees/{employeeId} {
      allow get: if isOwner(employeeId);
      allow read: if isHr(resource.data.companyId)
        || (isOwner(resource.data.managerId) && getCaller().role == 'manager');
    }

    match /shifts/{id} {
      allow read: if isOwnerManagerOrHr(resource.data);
    }

    match /clockEvents/{id} {
      allow read: if isOwnerManagerOrHr(resource.data);
    }

    match /rejectedClockEvents/{id} {
      allow read: if isOwnerManagerOrHr(resource.data);
    }

    match /clockStates/{id} {
      allow read: if isOwnerManagerOrHr(resource.data);
    }

    match /presences/{id} {
      allow read: if isHr(resource.data.companyId);
    }

    match /workDays/{id} {
      allow read: if isOwnerManagerOrHr(resource.data);
    }

    match /leaveBalances/{id} {
      allow read: if isOwnerManagerOrHr(resource.data);
    }

    match /timesheets/{id} {
      allow read: if isOwnerManagerOrHr(resource.data);
    }

    match /requests/{id} {
      function isValidBreak(breaks, index) {
        return index >= breaks.size()
          || (breaks[index].size() == 2 && isInstant(breaks[index].start) && isInstant(breaks[index].end));
      }

      // Rules have no loops, so each of the six permitted breaks is checked by index.
      function isValidCorrection(correction) {
        let breaks = correction.breaks;
        return hasExactKeys(correction, ['start', 'end', 'breaks'])
          && isInstant(correction.start) && isInstant(correction.end)
          && breaks is list && breaks.size() <= 6
          && isValidBreak(breaks, 0) && isValidBreak(breaks, 1) && isValidBreak(breaks, 2)
          && isValidBreak(breaks, 3) && isValidBreak(breaks, 4) && isValidBreak(breaks, 5);
      }

      function isValidNewRequest(record) {
        return hasExactKeys(record, [
            'companyId', 'employeeId', 'category', 'startDate', 'endDate', 'halfDay', 'note',
            'correction', 'attachmentUrl', 'attachmentName', 'attachmentSizeBytes', 'status',
            'verified', 'createdAt'])
          && record.category in ['vacation', 'absence', 'sick', 'training', 'documentation', 'correction']
          && isDate(record.startDate) && isDate(record.endDate)
          && record.halfDay is bool
          && isText(record.note, 1000)
          && (record.correction == null
            || (record.category == 'correction' && isValidCorrection(record.correction)))
          && hasValidAttachment(record)
          && record.status == 'pending'
          && record.verified == false
          && record.createdAt == request.time;
      }

      allow read: if isOwnerManagerOrHr(resource.data);
      allow create: if isId(id)
        && isOwnedByCaller(request.resource.data)
        && isWithinWriteLimit('requestBlockEndsAt')
        && isValidNewRequest(request.resource.data);
      allow update: if isOwner(resource.data.employeeId)
        && resource.data.status == 'pending'
        && request.resource.data.status == 'cancelled'
        && changesOnly(['status']);
    }

    match /documents/{id} {
      allow read: if isOwnerOrHr(resource.data);
    }

    match /messages/{id} {
      function isValidNewMessage(record) {
        return hasExactKeys(record, [
            'companyId', 'employeeId', 'senderId', 'senderName', 'fromRole', 'body',
            'attachmentUrl', 'attachmentName', 'attachmentSizeBytes', 'sentAt', 'readAt'])
          && record.senderId == request.auth.uid
          && record.senderName == getCaller().fullName
          && isText(record.body, 4000)
          && (record.body.size() > 0 || record.attachmentUrl != null)
          && hasValidAttachment(record)
          && record.sentAt == request.time
          && record.readAt == null;
      }

      function canWriteToThread(record) {
        return (record.fromRole == 'employee' && isOwnedByCaller(record))
          || (record.fromRole == 'hr'
            && isHr(record.companyId)
            && isId(record.employeeId)
            && getEmployee(record.employeeId).companyId == record.companyId);
      }

      allow read: if isOwnerOrHr(resource.data);
      allow create: if isId(id)
        && canWriteToThread(request.resource.data)
        && isWithinWriteLimit('messageBlockEndsAt')
        && isValidNewMessage(request.resource.data);
    }

    match /messageThreads/{id} {
      allow read: if isOwnerOrHr(resource.data);
    }

    match /notifications/{id} {
      allow read: if isOwner(resource.data.employeeId);
      allow update: if isOwner(resource.data.employeeId)
        && changesOnly(['readAt'])
        && request.resource.data.readAt == request.time;
    }

    match /deviceTokens/{id} {
      function isValidDeviceToken(record) {
        return hasExactKeys(record, ['companyId', 'employeeId', 'token', 'platform'])
          && isOwnedByCaller(record)
          && isText(record.token, 4096)
          && record.platform in ['ios', 'android'];
      }

      allow read, delete: if isOwner(resource.data.employeeId);
      allow create: if isId(id) && isValidDeviceToken(request.resource.data);
      allow update: if isOwner(resource.data.employeeId) && isValidDeviceToken(request.resource.data);
    }

    match /auditLog/{id} {
      allow read: if isHr(resource.data.companyId);
    }
  }
}

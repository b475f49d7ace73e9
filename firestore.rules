rules_version = '2';

// The limits below repeat those of the schemas in domain/records. Reading an absent key is an
// error, which denies the request, so `data.key` makes a field required and `data.get` optional.
// No rule allows a delete: devices pull deletions as `isDeleted` tombstones.
service cloud.firestore {
  match /databases/{database}/documents {
    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isNullOrText(value, maxLength) {
      return value == null || isText(value, 0, maxLength);
    }

    // The JavaScript SDK encodes -0 as a float.
    function isInteger(value, min, max) {
      return (value is int || value == 0) && value >= min && value <= max;
    }

    function isId(value) {
      return value.matches('[\\w-]{1,128}');
    }

    function isNullOrId(value) {
      return value == null || isId(value);
    }

    function isMonth(value) {
      return value.matches('(19[5-9]\\d|20\\d\\d)-(0[1-9]|1[0-2])');
    }

    // `timestamp.date` is an error for a day that the month lacks.
    function isDate(value) {
      return value.matches('(19[5-9]\\d|20\\d\\d)-\\d\\d-\\d\\d')
        && timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10])) is timestamp;
    }

    function isNullOrDate(value) {
      return value == null || isDate(value);
    }

    function isTime(value) {
      return value.matches('([01]\\d|2[0-3]):[0-5]\\d');
    }

    function isAmount(value) {
      return isInteger(value, 0, 9999999999);
    }

    function isSignedAmount(value) {
      return isInteger(value, -9999999999, 9999999999);
    }

    function isLessonLength(value) {
      return isInteger(value, 15, 180);
    }

    function isNullOrEmail(value) {
      return value == null || (
        isText(value, 0, 254)
        && value.matches('[^\\s@,;:<>()\\[\\]"\\\\]+@[^\\s@,;:<>()\\[\\]"\\\\.]+(\\.[^\\s@,;:<>()\\[\\]"\\\\.]+)+')
      );
    }

    // A create keeps every field. An absent field equals null.
    function keepsField(key) {
      return resource == null || request.resource.data.get(key, null) == resource.data.get(key, null);
    }

    function isSignedInAs(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function isPlanPaid(teacher) {
      return teacher.plan == 'pro'
        && teacher.planExpiresAt != null
        && teacher.planExpiresAt > request.time.toMillis();
    }

    match /users/{uid} {
      allow get: if isSignedInAs(uid);
    }

    // A batch may look up 20 distinct documents. The writes of one edit look up only the teacher,
    // one student and one trial, however many slots and lessons the edit changes.
    match /teachers/{teacherId} {
      function getTeacherPath() {
        return /databases/$(database)/documents/teachers/$(teacherId);
      }

      function getRecordPath(collection, id) {
        return /databases/$(database)/documents/teachers/$(teacherId)/$(collection)/$(id);
      }

      function isOwner() {
        return isSignedInAs(teacherId);
      }

      // An ID token outlives its deleted account by up to an hour, so a write needs a live studio.
      function isStudioWritable() {
        return !getAfter(getTeacherPath()).data.get('isDeleting', false);
      }

      function isRecordWrite(id, allowedKeys) {
        let data = request.resource.data;
        return isOwner()
          && isId(id)
          && data.keys().hasOnly(allowedKeys.concat(['isDeleted', 'syncedAt']))
          && data.get('isDeleted', false) is bool
          && data.syncedAt == request.time
          && isStudioWritable();
      }

      function existsAfterWrite(collection, id) {
        return isId(id) && existsAfter(getRecordPath(collection, id));
      }

      function keepsExistingStudent() {
        return keepsField('studentId') && existsAfterWrite('students', request.resource.data.studentId);
      }

      function getMembership() {
        return get(/databases/$(database)/documents/users/$(request.auth.uid)).data.memberships[teacherId];
      }

      function isApprovedParent() {
        return request.auth != null && getMembership().status == 'approved';
      }

      function isParentInFamily(familyId) {
        return isApprovedParent() && getMembership().familyId == familyId;
      }

      function isParentOfStudent(studentId) {
        return isApprovedParent()
          && getMembership().familyId == get(getRecordPath('students', studentId)).data.familyId;
      }

      function hasValidSettings(data) {
        return isText(data.studioName, 1, 80)
          && data.currency.matches('[A-Z]{3}')
          && isText(data.timeZone, 1, 64)
          && data.locale.matches('[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,3}')
          && data.isMorningListEnabled is bool
          && isTime(data.morningTime)
          && data.preAlertMin in [null, 10, 15, 30]
          && data.chimeMin in [5, 10]
          && isNullOrEmail(data.contactEmail)
          && isNullOrText(data.contactPhone, 40)
          && isInteger(data.invoiceDueDays, 0, 90)
          && isText(data.paymentInstructions, 0, 1000);
      }

      function hasStatusAfterWrite(studentId, status) {
        return isId(studentId) && getAfter(getRecordPath('students', studentId)).data.status == status;
      }

      // Rules cannot count documents, so this list enforces the free limit. The limit applies only
      // to a list that grows: a replay, and a studio left above five by an expired plan, still pass.
      function isValidActiveStudentChange(before, after) {
        let addedIds = after.removeAll(before);
        let removedIds = before.removeAll(after);
        return after == before
          || (
            after.size() == before.size() + 1 && addedIds.size() == 1 && removedIds.size() == 0
            && (after.size() <= 5 || isPlanPaid(resource.data))
            && hasStatusAfterWrite(addedIds[0], 'active')
          )
          || (
            after.size() == before.size() - 1 && addedIds.size() == 0 && removedIds.size() == 1
            && hasStatusAfterWrite(removedIds[0], 'archived')
          );
      }

      allow get: if isOwner();
      allow update: if isOwner()
        && !resource.data.get('isDeleting', false)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly([
          'studioName', 'currency', 'timeZone', 'locale', 'isMorningListEnabled', 'morningTime',
          'preAlertMin', 'chimeMin', 'contactEmail', 'contactPhone', 'invoiceDueDays',
          'paymentInstructions', 'activeStudentIds', 'syncedAt'
        ])
        && request.resource.data.syncedAt == request.time
        && hasValidSettings(request.resource.data)
        && request.resource.data.activeStudentIds is list
        && isValidActiveStudentChange(resource.data.activeStudentIds, request.resource.data.activeStudentIds);

      match /students/{studentId} {
        function hasValidProfile(data) {
          return isText(data.firstName, 1, 80)
            && isText(data.lastName, 0, 80)
            && isText(data.instrument, 1, 40)
            && isDate(data.startDate)
            && isNullOrText(data.school, 120)
            && isNullOrText(data.grade, 80)
            && isText(data.parentName, 0, 80)
            && isNullOrEmail(data.parentEmail)
            && isNullOrText(data.parentPhone, 40);
        }

        function isRateEntry(entry) {
          return entry.size() == 2 && isDate(entry.beforeDate) && isAmount(entry.ratePerLesson);
        }

        // Rules cannot iterate, so they check the entry that a rate change appends.
        function isRateHistory(entries) {
          return entries is list && (entries.size() == 0 || isRateEntry(entries[entries.size() - 1]));
        }

        function hasValidStatus(data) {
          return studentId in getAfter(getTeacherPath()).data.activeStudentIds
            ? data.status == 'active' && !data.get('isDeleted', false)
            : data.status == 'archived';
        }

        // `createdAt` may change, because converting a trial again rewrites the student's tombstone.
        function isValidStudent(data) {
          return hasValidProfile(data)
            && isAmount(data.ratePerLesson)
            && isRateHistory(data.rateHistory)
            && isNullOrId(data.get('importId', null))
            && isInteger(data.createdAt, -9007199254740991, 9007199254740991)
            && hasValidStatus(data)
            && data.get('familyId', null) == (resource == null ? null : resource.data.get('familyId', null));
        }

        allow read: if isOwner() || isParentInFamily(resource.data.familyId);
        allow create, update: if isRecordWrite(studentId, [
            'firstName', 'lastName', 'instrument', 'startDate', 'school', 'grade', 'parentName',
            'parentEmail', 'parentPhone', 'ratePerLesson', 'rateHistory', 'status', 'familyId',
            'importId', 'createdAt'
          ])
          && isValidStudent(request.resource.data);
      }

      match /slots/{slotId} {
        function hasValidPattern(data) {
          return isInteger(data.weekday, 1, 7)
            && isTime(data.startTime)
            && isLessonLength(data.lengthMin)
            && isNullOrText(data.location, 120);
        }

        function isRevision(entry) {
          return entry.size() == 5 && hasValidPattern(entry) && isDate(entry.beforeWeek);
        }

        // Rules cannot iterate, so they check the revision that a slot change appends.
        function isValidSlot(data) {
          return hasValidPattern(data)
            && isDate(data.validFrom)
            && isNullOrDate(data.get('earliestValidFrom', null))
            && isNullOrDate(data.validTo)
            && data.revisions is list
            && (data.revisions.size() == 0 || isRevision(data.revisions[data.revisions.size() - 1]));
        }

        allow read: if isOwner();
        allow create, update: if isRecordWrite(slotId, [
            'studentId', 'weekday', 'startTime', 'lengthMin', 'location', 'validFrom', 'validTo',
            'earliestValidFrom', 'revisions'
          ])
          && isValidSlot(request.resource.data)
          && keepsExistingStudent();
      }

      match /occurrences/{occurrenceId} {
        function hasValidStatus(data) {
          let status = data.get('status', 'scheduled');
          let cancelOutcome = data.get('cancelOutcome', null);
          return status == 'cancelled'
            ? cancelOutcome in ['rollover', 'waived']
            : status in ['scheduled', 'attended', 'absent'] && cancelOutcome == null;
        }

        function isValidSlotOccurrence(data) {
          return occurrenceId == data.slotId + '_' + data.weekStart
            && isId(data.slotId)
            && isDate(data.weekStart)
            && data.get('trialId', null) == null
            && isNullOrDate(data.get('scheduledDate', null))
            && isNullOrDate(data.get('actualDate', null))
            && (data.get('startTime', null) == null || isTime(data.startTime))
            && (data.get('lengthMin', null) == null || isLessonLength(data.lengthMin))
            && (data.get('fee', null) == null || isAmount(data.fee))
            && keepsExistingStudent();
        }

        // Converting a trial gives its lesson to the student with the trial's id; undo clears it.
        function belongsToTrial(data) {
          return data.trialId == occurrenceId
            && existsAfterWrite('trialLessons', occurrenceId)
            && (
              data.get('studentId', null) == null
              || (data.studentId == occurrenceId && existsAfterWrite('students', occurrenceId))
            );
        }

        function isValidSlotlessOccurrence(data) {
          return data.get('weekStart', null) == null
            && isDate(data.scheduledDate)
            && isDate(data.actualDate)
            && isTime(data.startTime)
            && isLessonLength(data.lengthMin)
            && isAmount(data.fee)
            && (data.get('trialId', null) == null ? keepsExistingStudent() : belongsToTrial(data));
        }

        function isValidOccurrence(data) {
          return keepsField('slotId')
            && keepsField('trialId')
            && hasValidStatus(data)
            && isText(data.get('covered', ''), 0, 10000)
            && isText(data.get('homework', ''), 0, 10000)
            && (data.get('slotId', null) == null ? isValidSlotlessOccurrence(data) : isValidSlotOccurrence(data));
        }

        allow read: if isOwner() || isParentOfStudent(resource.data.studentId);
        allow create, update: if isRecordWrite(occurrenceId, [
            'slotId', 'studentId', 'trialId', 'weekStart', 'scheduledDate', 'actualDate', 'startTime',
            'lengthMin', 'fee', 'status', 'cancelOutcome', 'covered', 'homework'
          ])
          && isValidOccurrence(request.resource.data);
      }

      match /trialLessons/{trialId} {
        function isValidTrial(data) {
          return isText(data.name, 1, 80)
            && isNullOrText(data.contact, 254)
            && isText(data.instrument, 1, 40)
            && (data.get('convertedStudentId', null) == null || existsAfterWrite('students', data.convertedStudentId));
        }

        allow read: if isOwner();
        allow create, update: if isRecordWrite(trialId, ['name', 'contact', 'instrument', 'convertedStudentId'])
          && isValidTrial(request.resource.data);
      }

      match /payments/{paymentId} {
        function isValidPayment(data) {
          return isSignedAmount(data.amount)
            && isDate(data.paidOn)
            && data.method in ['cash', 'bank', 'card', 'other']
            && isMonth(data.billMonth)
            && isNullOrText(data.note, 1000)
            && isNullOrId(data.get('refundedPaymentId', null))
            && keepsField('refundedPaymentId');
        }

        allow read: if isOwner();
        allow create, update: if isRecordWrite(paymentId, [
            'studentId', 'amount', 'paidOn', 'method', 'billMonth', 'note', 'refundedPaymentId'
          ])
          && isValidPayment(request.resource.data)
          && keepsExistingStudent();
      }

      match /adjustments/{adjustmentId} {
        function isValidAdjustment(data) {
          return isSignedAmount(data.amount)
            && isMonth(data.billMonth)
            && isText(data.label, 1, 120)
            && data.isOpeningBalance is bool
            && isDate(data.createdOn);
        }

        allow read: if isOwner();
        allow create, update: if isRecordWrite(adjustmentId, [
            'studentId', 'amount', 'billMonth', 'label', 'isOpeningBalance', 'createdOn'
          ])
          && isValidAdjustment(request.resource.data)
          && keepsExistingStudent();
      }

      // Each edit creates its receipt in its own batch. A replay would update it, and is denied.
      // `studentId` signals a change of a slot, payment or adjustment to that student's family.
      match /receipts/{editId} {
        allow get: if isOwner();
        allow list: if isParentOfStudent(resource.data.studentId);
        allow create: if isRecordWrite(editId, ['studentId'])
          && isNullOrId(request.resource.data.get('studentId', null));
      }

      match /invoices/{invoiceId} {
        allow read: if isOwner() || isParentOfStudent(resource.data.studentId);
      }

      match /families/{familyId} {
        allow read: if isOwner() || isSignedInAs(resource.data.parentUserSubject);
      }

      match /enrollmentRequests/{requestId} {
        allow read: if isOwner();
      }

      match /messages/{messageId} {
        function isApprovedFamily(familyId) {
          let family = get(getRecordPath('families', familyId)).data;
          return family.status == 'approved' && !family.get('isDeleted', false);
        }

        function isValidMessage(data) {
          return data.keys().hasOnly(['familyId', 'senderRole', 'body', 'sentAt', 'readAt'])
            && isId(messageId)
            && isId(data.familyId)
            && isText(data.body, 1, 2000)
            && data.sentAt == request.time
            && data.readAt == null;
        }

        function isSentByCaller(data) {
          return isOwner()
            ? data.senderRole == 'teacher' && isApprovedFamily(data.familyId)
            : data.senderRole == 'parent' && isParentInFamily(data.familyId);
        }

        allow read: if isOwner() || isParentInFamily(resource.data.familyId);
        allow create: if isValidMessage(request.resource.data)
          && isSentByCaller(request.resource.data)
          && isStudioWritable()
          && isPlanPaid(get(getTeacherPath()).data);
      }
    }
  }
}

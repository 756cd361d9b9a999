rules_version = '2';

// What is not named here is the server's alone: accounts, grants, assignments, archives and files.
service cloud.firestore {
  match /databases/{database}/documents {
    // Read on every request, because a token outlives a change to its account by up to an hour.
    function account() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isActive() {
      return request.auth != null
        && account().disabled == false
        && account().passwordVersion == request.auth.token.passwordVersion;
    }

    function isMyCompany(licensee, company) {
      return licensee == request.auth.token.licensee
        && (company == request.auth.token.company || company == account().company);
    }

    // A project for named interviewers, or a retired one, has `restrictedCompany` for `company`.
    function isAssigned(project) {
      let named = project.get('interviewers', null);
      return isMyCompany(project.licensee, project.get('company', project.get('restrictedCompany', null)))
        && project.get('retired', false) != true
        && (named == null || named.hasAny([account().userName, account().userName.lower()]));
    }

    // A request may evaluate 1,000 expressions. A split text costs a few, a list one for each name.
    // Reading an absent field refuses the write, so every field that a rule reads is required.
    function hasOnly(data, names) {
      return data.keys().hasOnly(names.split(' '));
    }

    function isText(value, most) {
      return value is string && value.size() <= most;
    }

    function isTextOrNull(value, most) {
      return value == null || isText(value, most);
    }

    function isList(value, most) {
      return value is list && value.size() <= most;
    }

    // Rules have no loops, so this bounds the texts' total length.
    function isTexts(value, most, length) {
      return isList(value, most) && value.join('').size() <= value.size() * length;
    }

    function isWithin(value, most) {
      return value >= -most && value <= most;
    }

    function isSafeInteger(value) {
      return value is int && isWithin(value, 9007199254740991);
    }

    function isOutcome(value) {
      return value in ['complete', 'screened_out', 'quota_full', 'broken_off'];
    }

    // A demonstration account counts its documents upwards. Only the server starts a new day.
    match /users/{userId}/allowances/interviews {
      function isOneMore(before, after) {
        return after.diff(before).affectedKeys().hasOnly(['count', 'projectId', 'interviewId', 'at'])
          && after.count == before.get('count', 0) + 1
          && after.count <= 1000
          && isText(after.projectId, 300)
          && isText(after.interviewId, 300)
          && after.at == request.time;
      }

      allow create, update: if isActive()
        && userId == request.auth.uid
        && account().role == 'demo'
        && isOneMore(resource == null ? {} : resource.data, request.resource.data);
    }

    match /projects/{projectId} {
      allow get: if isActive() && isAssigned(resource.data);
      // Rules cannot filter a query, so only a query on `company` is allowed.
      allow list: if isActive() && isMyCompany(resource.data.licensee, resource.data.company);

      // An id stays with the company that first got it, also if the project is moved in the console.
      function isAnotherCompanys() {
        let first = /databases/$(database)/documents/firstCompanies/$(projectId);
        return exists(first) && !isMyCompany(get(first).data.licensee, get(first).data.company);
      }

      // A grant holds whatever becomes of the project. App 1.0 may send before it has been given one.
      function takesMyWork() {
        return isActive()
          && (exists(/databases/$(database)/documents/users/$(request.auth.uid)/grants/$(projectId))
            || (isAssigned(get(/databases/$(database)/documents/projects/$(projectId)).data)
              && !isAnotherCompanys()));
      }

      function isCountedInThisBatch(id) {
        let allowance = getAfter(
          /databases/$(database)/documents/users/$(request.auth.uid)/allowances/interviews
        ).data;
        return allowance.at == request.time
          && allowance.projectId == projectId
          && allowance.interviewId == id;
      }

      // This holds for every kind of document that a device sends to a project.
      function isSentByOwner(data, id) {
        return takesMyWork()
          && data.interviewerId == request.auth.uid
          && data.formatVersion == 1
          && data.id == id
          && id.size() <= 300
          && data.projectId == projectId
          && isText(data.deviceId, 100)
          && data.sentAt is timestamp
          && data.receivedAt == request.time
          && (account().role == 'interviewer' || isCountedInThisBatch(id));
      }

      // A sent document is final. It may be sent again, because its reply may have been lost.
      function isRepeat(data) {
        return data.diff(resource.data).affectedKeys().hasOnly(['sentAt', 'receivedAt']);
      }

      // No client reads or deletes an interview, so a lost tablet gives away nothing that was sent.
      match /interviews/{interviewId} {
        function interviewFields() {
          return 'formatVersion id projectId projectVersion contentHash interviewerId state outcome'
            + ' endReason practice cells startedAt completedAt durationMs currentPageId rotationSeed'
            + ' language answers variables mediaIds pageTimes flags label note deviceId appVersion'
            + ' utcOffsetMin sentAt receivedAt location audit assignment';
        }

        // lib/protocol/accepted-interview.ts has the same bounds. Read an optional field with get().
        function isInterview(data) {
          return hasOnly(data, interviewFields())
            && isSafeInteger(data.projectVersion)
            && isText(data.contentHash, 64)
            && data.state == 'complete'
            && isOutcome(data.outcome)
            && isTextOrNull(data.endReason, 8000)
            && data.practice is bool
            && isTexts(data.cells, 40000, 1500)
            && data.startedAt is timestamp
            && data.completedAt is timestamp
            && isWithin(data.durationMs, 1000000000000)
            && isText(data.currentPageId, 1500)
            && isSafeInteger(data.rotationSeed)
            && isText(data.language, 35)
            && isList(data.answers, 20000)
            && data.variables is map
            && data.variables.size() <= 100000
            && isList(data.mediaIds, 15000)
            && data.mediaIds.join(',').matches('([A-Za-z0-9_-]{1,100}(,|$))*')
            && isList(data.pageTimes, 55000)
            && isTexts(data.flags, 20000, 6100)
            && isTextOrNull(data.label, 400)
            && isTextOrNull(data.note, 8000)
            && isText(data.appVersion, 100)
            && data.get('location', {}).keys().size() <= 2
            && data.get('audit', {}).keys().size() <= 4
            && data.get('assignment', {}).keys().size() <= 3
            && data.utcOffsetMin is int
            && isWithin(data.utcOffsetMin, 1440);
        }

        // The erasure's record is deleted with the project. Its notice to the interviewer is not.
        function wasErased() {
          let notice = /databases/$(database)/documents/users/$(request.auth.uid)/notices/$(interviewId);
          return exists(/databases/$(database)/documents/projects/$(projectId)/erasures/$(interviewId))
            || (exists(notice) && get(notice).data.get('decision', null) == 'erased');
        }

        allow create, update: if isSentByOwner(request.resource.data, interviewId)
          && (resource == null
            ? isInterview(request.resource.data) && !wasErased()
            : isRepeat(request.resource.data));

        match /media/{mediaId} {
          function belongsToMyInterview() {
            let interview = get(
              /databases/$(database)/documents/projects/$(projectId)/interviews/$(interviewId)
            ).data;
            return interview.interviewerId == request.auth.uid && mediaId in interview.mediaIds;
          }

          function isMediaRecord(data) {
            return hasOnly(data, 'formatVersion id interviewId interviewerId questionId round kind'
                + ' contentType sizeBytes remoteUrl uploaded')
              && data.formatVersion == 1
              && data.id == mediaId
              && data.interviewId == interviewId
              && data.interviewerId == request.auth.uid
              && isText(data.questionId, 1500)
              && isTextOrNull(data.round, 4600)
              && data.kind in ['photo', 'audio']
              && isText(data.contentType, 100)
              && data.sizeBytes is int
              && data.sizeBytes > 0
              && data.sizeBytes <= 50000000
              && isText(data.remoteUrl, 2000)
              && data.uploaded == true;
          }

          function passedTheUploadCap() {
            return get(
              /databases/$(database)/documents/users/$(request.auth.uid)/uploads/$(mediaId)
            ).data.interviewId == interviewId;
          }

          allow create, update: if takesMyWork()
            && belongsToMyInterview()
            && isMediaRecord(request.resource.data)
            && (resource == null || isRepeat(request.resource.data))
            && (account().role == 'interviewer' || passedTheUploadCap());
        }
      }

      // Its assignment may have been moved since, so it need not be the sender's any more.
      match /visits/{visitId} {
        function isVisit(data) {
          return hasOnly(data, 'formatVersion id projectId interviewerId deviceId assignmentId'
              + ' visitedAt outcome final appointmentAt note utcOffsetMin sentAt receivedAt')
            && isText(data.assignmentId, 100)
            && data.visitedAt is timestamp
            && isText(data.outcome, 100)
            && data['final'] is bool
            && (data.appointmentAt == null || data.appointmentAt is timestamp)
            && isTextOrNull(data.note, 8000)
            && data.utcOffsetMin is int
            && isWithin(data.utcOffsetMin, 1440);
        }

        allow create, update: if isSentByOwner(request.resource.data, visitId)
          && (resource == null ? isVisit(request.resource.data) : isRepeat(request.resource.data));
      }

      match /deletions/{interviewId} {
        function isDeletion(data) {
          return hasOnly(data, 'formatVersion id projectId projectVersion interviewerId deviceId'
              + ' startedAt deletedAt outcome currentPageId answerCount durationMs sentAt receivedAt')
            && isSafeInteger(data.projectVersion)
            && data.startedAt is timestamp
            && data.deletedAt is timestamp
            && (data.outcome == null || isOutcome(data.outcome))
            && isText(data.currentPageId, 1500)
            && isSafeInteger(data.answerCount)
            && isWithin(data.durationMs, 1000000000000);
        }

        allow create, update: if isSentByOwner(request.resource.data, interviewId)
          && (resource == null ? isDeletion(request.resource.data) : isRepeat(request.resource.data));
      }
    }
  }
}

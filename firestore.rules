rules_version = '2';

// Whatever is not allowed here is denied, and is left to Cloud Functions.
// Numeric bounds repeat core/src/limits.ts. The tests in tests/rules fail if the two differ.
service cloud.firestore {
  match /databases/{database}/documents {

    // Field validation

    function hasExactKeys(data, keys) {
      return data.keys().toSet() == keys.toSet();
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isIntegerBetween(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isUuid(value) {
      return value.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}');
    }

    function isCategory(value) {
      return value.matches('performance|classroom|program|citizen');
    }

    function isHexColor(value) {
      return value.matches('#[0-9A-Fa-f]{6}');
    }

    // Authorization. It reads only the team document, because the rules of one commit may read
    // at most 20 distinct documents.

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getTeam(teamId) {
      return get(/databases/$(database)/documents/teams/$(teamId)).data;
    }

    // Raises an error, which denies the request, if the caller has no membership in `teamId`.
    function getCallerMembershipId(teamId) {
      return getTeam(teamId).membershipIdByUserId[request.auth.uid];
    }

    function hasActiveRole(teamId, membershipId, roles) {
      let member = getTeam(teamId).membersById[membershipId];
      return member.status == 'active' && member.role in roles;
    }

    function hasCallerRole(teamId, roles) {
      return request.auth != null && hasActiveRole(teamId, getCallerMembershipId(teamId), roles);
    }

    function isMember(teamId) {
      return hasCallerRole(teamId, ['head', 'assistant', 'teacher', 'player']);
    }

    function isStaff(teamId) {
      return hasCallerRole(teamId, ['head', 'assistant', 'teacher']);
    }

    function isCoach(teamId) {
      return hasCallerRole(teamId, ['head', 'assistant']);
    }

    function isHeadCoach(teamId) {
      return hasCallerRole(teamId, ['head']);
    }

    function getPost(teamId, seasonId, postId) {
      return get(
        /databases/$(database)/documents/teams/$(teamId)/seasons/$(seasonId)/feedPosts/$(postId)
      ).data;
    }

    // Every branch reads `post`, so that a missing post is denied to staff too.
    function canReadPost(teamId, post) {
      return isMember(teamId)
        && (post.isPublic == true
          || getCallerMembershipId(teamId) in post.playerMembershipIds
          || (post.isPublic == false && isStaff(teamId)));
    }

    // Accounts

    match /users/{userId} {
      function isValidUser(user) {
        return hasExactKeys(user,
            ['id', 'authProviderId', 'displayName', 'avatarUrl', 'lastTeamId', 'createdAt'])
          && user.id == userId
          && user.authProviderId == userId
          && isText(user.displayName, 2, 30)
          && user.avatarUrl == null
          && (user.lastTeamId == null || isUuid(user.lastTeamId));
      }

      allow get: if isUser(userId);
      allow create: if isUser(userId)
        && isValidUser(request.resource.data)
        && request.resource.data.createdAt == request.time;
      allow update: if isUser(userId)
        && changesOnly(['displayName', 'lastTeamId'])
        && isValidUser(request.resource.data);

      match /deviceTokens/{tokenId} {
        function isValidDeviceToken(deviceToken) {
          return hasExactKeys(deviceToken, ['userId', 'token', 'platform', 'updatedAt'])
            && deviceToken.userId == userId
            && isText(deviceToken.token, 1, 4096)
            && isText(deviceToken.platform, 1, 20)
            && deviceToken.updatedAt is timestamp;
        }

        allow read, delete: if isUser(userId);
        allow create, update: if isUser(userId) && isValidDeviceToken(request.resource.data);
      }
    }

    match /{parentPath=**}/memberships/{membershipId} {
      allow read: if isUser(resource.data.userId);
    }

    match /{parentPath=**}/claimRequests/{requestId} {
      allow list: if isUser(resource.data.userId);
    }

    // Teams

    match /joinCodes/{code} {
      allow read: if isHeadCoach(resource.data.teamId)
        || (resource.data.codeType == 'player' && isStaff(resource.data.teamId));
    }

    match /teams/{teamId} {
      function isValidBranding(team) {
        return isText(team.name, 2, 40)
          && isText(team.sport, 2, 40)
          && isHexColor(team.primaryColor)
          && isHexColor(team.secondaryColor);
      }

      allow get: if isMember(teamId);
      allow update: if isHeadCoach(teamId)
        && changesOnly(['name', 'sport', 'primaryColor', 'secondaryColor'])
        && isValidBranding(request.resource.data);

      match /claimRequests/{userId} {
        allow get: if isUser(userId);
        allow read: if isCoach(teamId);
      }

      match /postReports/{reportId} {
        function isValidReport(report) {
          return hasExactKeys(report,
              ['id', 'seasonId', 'postId', 'reporterMembershipId', 'reason', 'createdAt'])
            && isUuid(reportId)
            && report.id == reportId
            && isUuid(report.seasonId)
            && report.postId.matches('[0-9a-z_-]+')
            && report.reporterMembershipId == getCallerMembershipId(teamId)
            && report.reason in ['unkind', 'private', 'inaccurate', 'other']
            && report.createdAt == request.time
            && canReadPost(teamId, getPost(teamId, report.seasonId, report.postId));
        }

        allow read: if isHeadCoach(teamId);
        allow create: if isMember(teamId) && isValidReport(request.resource.data);
      }

      // Settings

      match /settings/logo {
        function isValidLogo(logo) {
          return hasExactKeys(logo, ['logoUrl'])
            && (logo.logoUrl == null
              || (logo.logoUrl.size() <= 400000
                && logo.logoUrl.matches('data:image/(png|jpeg);base64,[A-Za-z0-9+/]+={0,2}')));
        }

        allow get: if isMember(teamId);
        allow create, update: if isHeadCoach(teamId) && isValidLogo(request.resource.data);
      }

      // Rules have no loops, so the next two blocks check each list index separately. To stay
      // within a request's 1,000 expressions, one pattern checks a name's type and length. It
      // counts code points, where core counts UTF-16 units, so its second branch accepts a name
      // that is one surrogate pair.

      match /settings/presets {
        // Repeats a non-empty `list` 20 times, so that indexes 0 to 19 exist. A bounds check at
        // each index would exceed the expression limit.
        function padList(list) {
          let copies = list.concat(list).concat(list).concat(list);
          return copies.concat(copies).concat(copies).concat(copies).concat(copies);
        }

        // Calls to `isUuid` and `isCategory` would exceed the expression limit.
        function isValidPreset(preset, pointValues) {
          return preset.size() == 5
            && preset.id.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}')
            && preset.name.matches('.{2,40}|[\\x{10000}-\\x{10FFFF}]')
            && preset.category.matches('performance|classroom|program|citizen')
            && preset.points in pointValues
            && preset.isPublic is bool;
        }

        function areValidPresets(presets) {
          let pointValues = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
          return isValidPreset(presets[0], pointValues)
            && isValidPreset(presets[1], pointValues)
            && isValidPreset(presets[2], pointValues)
            && isValidPreset(presets[3], pointValues)
            && isValidPreset(presets[4], pointValues)
            && isValidPreset(presets[5], pointValues)
            && isValidPreset(presets[6], pointValues)
            && isValidPreset(presets[7], pointValues)
            && isValidPreset(presets[8], pointValues)
            && isValidPreset(presets[9], pointValues)
            && isValidPreset(presets[10], pointValues)
            && isValidPreset(presets[11], pointValues)
            && isValidPreset(presets[12], pointValues)
            && isValidPreset(presets[13], pointValues)
            && isValidPreset(presets[14], pointValues)
            && isValidPreset(presets[15], pointValues)
            && isValidPreset(presets[16], pointValues)
            && isValidPreset(presets[17], pointValues)
            && isValidPreset(presets[18], pointValues)
            && isValidPreset(presets[19], pointValues);
        }

        function isValidPresetList(presets) {
          return presets == [] || (presets.size() <= 20 && areValidPresets(padList(presets)));
        }

        allow get: if isMember(teamId);
        allow create, update: if isHeadCoach(teamId)
          && request.resource.data.size() == 1
          && isValidPresetList(request.resource.data.presets);
      }

      match /settings/groups {
        function isValidGroup(group, memberIds) {
          return group.size() == 3
            && isUuid(group.id)
            && group.name.matches('.{2,30}|[\\x{10000}-\\x{10FFFF}]')
            && group.membershipIds.size() <= 150
            && group.membershipIds.hasOnly(memberIds);
        }

        // Padding a list of full groups would exceed a request's memory limit.
        function isValidGroupList(groups) {
          let groupCount = groups.size();
          let memberIds = getTeam(teamId).membersById.keys();
          return groups is list
            && groupCount <= 20
            && (groupCount <= 0 || isValidGroup(groups[0], memberIds))
            && (groupCount <= 1 || isValidGroup(groups[1], memberIds))
            && (groupCount <= 2 || isValidGroup(groups[2], memberIds))
            && (groupCount <= 3 || isValidGroup(groups[3], memberIds))
            && (groupCount <= 4 || isValidGroup(groups[4], memberIds))
            && (groupCount <= 5 || isValidGroup(groups[5], memberIds))
            && (groupCount <= 6 || isValidGroup(groups[6], memberIds))
            && (groupCount <= 7 || isValidGroup(groups[7], memberIds))
            && (groupCount <= 8 || isValidGroup(groups[8], memberIds))
            && (groupCount <= 9 || isValidGroup(groups[9], memberIds))
            && (groupCount <= 10 || isValidGroup(groups[10], memberIds))
            && (groupCount <= 11 || isValidGroup(groups[11], memberIds))
            && (groupCount <= 12 || isValidGroup(groups[12], memberIds))
            && (groupCount <= 13 || isValidGroup(groups[13], memberIds))
            && (groupCount <= 14 || isValidGroup(groups[14], memberIds))
            && (groupCount <= 15 || isValidGroup(groups[15], memberIds))
            && (groupCount <= 16 || isValidGroup(groups[16], memberIds))
            && (groupCount <= 17 || isValidGroup(groups[17], memberIds))
            && (groupCount <= 18 || isValidGroup(groups[18], memberIds))
            && (groupCount <= 19 || isValidGroup(groups[19], memberIds));
        }

        allow get: if isMember(teamId);
        allow create, update: if isHeadCoach(teamId)
          && request.resource.data.size() == 1
          && isValidGroupList(request.resource.data.groups);
      }

      // Seasons

      match /seasons/{seasonId} {
        function isSeasonActive() {
          return getTeam(teamId).activeSeasonId == seasonId;
        }

        allow read: if isMember(teamId);

        match /awards/{awardId} {
          function isValidAward(award) {
            return hasExactKeys(award, [
                'id', 'teamId', 'seasonId', 'playerMembershipId', 'giverMembershipId', 'category',
                'points', 'note', 'isPublic', 'batchId', 'batchSize', 'createdAt', 'revokedAt'
              ])
              && isUuid(awardId)
              && award.id == awardId
              && award.teamId == teamId
              && award.seasonId == seasonId
              && hasActiveRole(teamId, award.playerMembershipId, ['player'])
              && award.giverMembershipId == getCallerMembershipId(teamId)
              && isCategory(award.category)
              && isIntegerBetween(award.points, 1, 10)
              && (award.note == null || isText(award.note, 1, 200))
              && award.isPublic is bool
              && isUuid(award.batchId)
              && isIntegerBetween(award.batchSize, 1, 150)
              && award.createdAt == request.time
              && award.revokedAt == null;
          }

          // The first award's trigger builds the batch's post. An equal `createdAt` means that
          // `award` is in the same commit, so that post includes it.
          function matchesFirstAward(award) {
            let firstAward = getAfter(
              /databases/$(database)/documents/teams/$(teamId)/seasons/$(seasonId)/awards/$(award.batchId)
            ).data;
            return award.batchSize > 1
              && award.diff(firstAward).affectedKeys().hasOnly(['id', 'playerMembershipId']);
          }

          allow read: if isStaff(teamId)
            || (isMember(teamId)
              && resource.data.playerMembershipId == getCallerMembershipId(teamId));
          allow create: if isStaff(teamId)
            && isSeasonActive()
            && isValidAward(request.resource.data)
            && (request.resource.data.category == 'classroom' || isCoach(teamId))
            && (request.resource.data.batchId == awardId
              || matchesFirstAward(request.resource.data));
          allow update: if isStaff(teamId)
            && isSeasonActive()
            && resource.data.giverMembershipId == getCallerMembershipId(teamId)
            && resource.data.revokedAt == null
            && changesOnly(['revokedAt'])
            && request.resource.data.revokedAt == request.time;
        }

        match /feedPosts/{postId} {
          allow read: if isStaff(teamId) || canReadPost(teamId, resource.data);
        }

        match /reactions/{reactionId} {
          // Uses `reactionId` alone, so that it also applies to a missing document.
          function isCallerReactionId() {
            return reactionId.matches('.+_' + getCallerMembershipId(teamId));
          }

          function isValidReaction(reaction) {
            return hasExactKeys(reaction, ['awardId', 'membershipId', 'createdAt'])
              && reaction.membershipId == getCallerMembershipId(teamId)
              && reactionId == reaction.awardId + '_' + reaction.membershipId
              && reaction.createdAt == request.time
              && canReadPost(teamId, getPost(teamId, seasonId, reaction.awardId));
          }

          allow get: if isMember(teamId) && isCallerReactionId();
          allow list: if isMember(teamId)
            && resource.data.membershipId == getCallerMembershipId(teamId);
          allow create, update: if isMember(teamId)
            && isSeasonActive()
            && isValidReaction(request.resource.data);
          allow delete: if isMember(teamId) && isSeasonActive() && isCallerReactionId();
        }

        match /playerSeasonStats/{membershipId} {
          allow read: if isMember(teamId);
        }

        match /ovrSnapshots/{snapshotId} {
          allow read: if isMember(teamId);
        }

        match /badgesEarned/{badgeId} {
          allow read: if isMember(teamId);
        }

        match /leaderboards/{leaderboardId} {
          allow read: if isMember(teamId) && getTeam(teamId).tier == 'full';
        }
      }
    }
  }
}
